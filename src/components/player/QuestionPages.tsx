import { createElement, use, useDeferredValue } from 'react';
import { PagerContext } from '@/hooks/pagerContext';
import { usePageTurn } from '@/hooks/usePageTurn';
import { usePonderoo } from '@/hooks/usePonderoo';
import { batteryOf, reachableItems } from '@/services/session/reading';
import { PracticePage } from './PracticePage';
import { RehearsalPage } from './RehearsalPage';

export function QuestionPages({ rehearsal }: { rehearsal: boolean }) {
  const turnTo = usePageTurn();
  const first = usePonderoo(({ session }) => batteryOf(session!)[0]!.order);
  const index = usePonderoo(({ session }) => session!.position) - first;
  const count = usePonderoo(({ session }) => reachableItems(session!).length);
  const totalPageCount = usePonderoo(({ session }) => batteryOf(session!).length);
  const QuestionPage = rehearsal ? RehearsalPage : PracticePage;

  // The neighbours are drawn for swiping, but only after the page in view has been.
  const [settledIndex, settledCount] = [useDeferredValue(index), useDeferredValue(count, 0)];
  const isDrawn = (at: number) =>
    at === index || (Math.abs(at - settledIndex) <= 1 && at < settledCount);

  return createElement(use(PagerContext)!, {
    index,
    totalPageCount,
    onSwipe: (at) => turnTo(first + at),
    pages: Array.from(
      { length: count },
      (_, at) => isDrawn(at) && <QuestionPage key={first + at} order={first + at} />
    ),
  });
}
