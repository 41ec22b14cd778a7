import { useWindow } from '@/hooks/useWindow';
import type { Question } from '@/services/bank/question';
import { columnWidth, space, TARGET } from '@/theme';

/** The heights of the bars around a question, at the usual text size. */
export const BAR = { top: TARGET + space.snug, strip: TARGET + space.sm, bottom: 56 + space.md };

const PROMPT_HEIGHT = TARGET + space.xs;
const MIN_BOARD_HEIGHT = { singleRow: 130, regular: 240, largeText: 320 };
const PANEL_HEIGHT = { least: 180, most: 230, tabletLandscape: 150 };

/**
 * Shares the window out between a question's prompt, board and feedback panel. It is arithmetic,
 * not measurement, so the first frame is right; whatever does not fit makes the page scroll.
 */
export function usePageMetrics({ stemImage }: Question, barsHeight: number, hasPanel: boolean) {
  const window = useWindow();
  const margin = window.tablet ? space.lg : space.snug;
  const width = Math.min(window.width, window.tablet ? Infinity : columnWidth.narrow) - 2 * margin;
  const height = window.height - barsHeight - space.sm;

  // With no stem to stand beside, a tablet's pictures stand beside the words.
  if (window.fitsTwoColumns && !stemImage) {
    const room = { width: width * 0.58, height: height - space.md, beside: false };
    return {
      width,
      wordsBeside: true,
      room,
      panelHeight: Math.max(PANEL_HEIGHT.most * 1.25 * window.fontScale, height * 0.42),
    };
  }

  const isLandscapeTablet = window.tablet && window.width > window.height;
  const proportionalHeight = Math.min(
    Math.max(height * 0.29, PANEL_HEIGHT.least),
    PANEL_HEIGHT.most
  );
  // With large text, Next wraps below the lesson's other controls.
  const wrappedRowHeight = window.isNarrow ? TARGET + space.sm : 0;
  const panelHeight =
    (isLandscapeTablet ? PANEL_HEIGHT.tabletLandscape : proportionalHeight) * window.fontScale +
    wrappedRowHeight;
  const left = height - PROMPT_HEIGHT - space.sm - (hasPanel ? panelHeight + space.sm : 0);
  // The minimum grows with the text, so that a taller panel scrolls instead of shrinking the figures.
  const minBoardHeight =
    window.isShort && !stemImage
      ? MIN_BOARD_HEIGHT.singleRow
      : Math.min(MIN_BOARD_HEIGHT.regular * window.fontScale, MIN_BOARD_HEIGHT.largeText);
  const room = { width, height: Math.max(left, minBoardHeight), beside: window.tablet };
  return { width, wordsBeside: false, room, panelHeight };
}

export type PageMetrics = ReturnType<typeof usePageMetrics>;
