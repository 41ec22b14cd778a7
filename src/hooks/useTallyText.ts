import { commonStrings } from '@/i18n/common';
import { reportStrings } from '@/i18n/reports';
import { hasEnoughAttempts, type Tally } from '@/services/reports/tally';
import { useStrings } from './useStrings';

/** Formats the counts shown with each accuracy, such as "5 of 5 · 35 left blank". */
export function useTallyText() {
  const { outOf } = useStrings(commonStrings);
  const { blankCount, noAnswers, notEnough } = useStrings(reportStrings);

  const listCounts = ({ correct, attempted, blank }: Tally) => [
    ...(attempted > 0 ? [outOf(correct, attempted)] : []),
    ...(blank > 0 ? [blankCount(blank)] : []),
  ];

  return {
    formatCounts: (tally: Tally) => listCounts(tally).join(' · ') || noAnswers,
    formatSkillCounts: (tally: Tally) =>
      [...listCounts(tally), ...(hasEnoughAttempts(tally) ? [] : [notEnough])].join(' · '),
  };
}
