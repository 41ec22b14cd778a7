import type { ComponentType, ReactNode } from 'react';

export interface PagerProps {
  /** The app owns the index; the pager follows it, and reports only the child's own swipes. */
  index: number;
  onSwipe: (index: number) => void;
  /** One entry for each page that can be reached. Far pages are null. */
  pages: ReactNode[];
  /** Includes the pages that are not reachable yet. Constant while the pager is mounted. */
  totalPageCount: number;
}

export type Pager = ComponentType<PagerProps>;
