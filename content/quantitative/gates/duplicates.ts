import type { Grade } from '@/services/bank/vocabulary';
import { GAP } from '@/services/figures/types';
import { getGapWindows } from '../solver/localRuns';
import { essenceOf, filledWith, sightOf } from '../solver/read';

/** Matches the same series with another gap, and the same gap in a longer or shorter series. */
function getSeriesFingerprints(stem: string, answer: number): string[] {
  const sight = sightOf(stem);
  // Pictured series are exempt: their range of 1 to 10 holds only a few distinct series.
  if (sight.arrangement !== 'row' || !stem.includes('|n:')) return [];
  const terms = sight.text.split('|');
  return [
    `series ${filledWith(sight, answer)}`,
    ...getGapWindows(terms, terms.indexOf(GAP)).map((window) => `window ${window.join('|')}`),
  ];
}

/** Two questions that share any fingerprint are duplicates. */
export const getFingerprints = (grade: Grade, stem: string, answer: number): string[] =>
  [essenceOf(stem), ...getSeriesFingerprints(stem, answer)].map(
    (fingerprint) => `${grade} ${fingerprint}`
  );
