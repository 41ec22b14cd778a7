import type { ComponentType, ReactNode } from 'react';

export interface PagerProps {
  /** The app owns the index; the pager follows it, and reports only the child's own swipes. */
  index: number;
  onSwipe: (index: number) => void;
  /** One entry for each page that can be reached. Far pages are null. */
  pages: ReactNode[];
}

export type Pager = ComponentType<PagerProps>;
