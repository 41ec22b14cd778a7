import type { Question } from '@/services/bank/question';
import { distinct, groupBy } from '@/services/collections';
import { CONCEPT_CAP } from './choose';
import { MOST_SHARED, sharedCount } from './gates';
import { showingsIn } from './guessers';
import { choicesOf } from './lists';

const LEAST_PICTURES = 400;
const LEAST_IDEAS = 120;

const optionImages = ({ options }: Question) => options.map(({ image }) => image);

export const overlapFaults = (bank: Question[]) =>
  [...groupBy(bank, ({ grade }) => grade).values()]
    .flatMap((shelf) => [...choicesOf(shelf, 2)])
    .filter(([a, b]) => sharedCount(optionImages(a!), optionImages(b!)) > MOST_SHARED)
    .map(([a, b]) => `overlap: ${a!.id} and ${b!.id} share more than ${MOST_SHARED} options`);

export function surveyBank(bank: Question[]) {
  const showings = showingsIn(bank);
  // An idea counts once, even where two skills use it.
  const ideas = distinct(bank.map(({ similarGroup }) => similarGroup.split('/')[1]));
  const [oddest] = [...showings]
    .map(([name, all]) => ({
      name,
      seen: all.length,
      odd: all.filter(({ isKey }) => isKey).length,
    }))
    .sort((a, b) => b.odd - a.odd);
  const overlaps = overlapFaults(bank);
  return {
    notes: [
      `${ideas.length} concepts and relations over ${showings.size} pictures`,
      `questions of one grade that share more than ${MOST_SHARED} options: ${overlaps.length}`,
      `most often in the key: ${oddest?.name}, in ${oddest?.odd} of its ${oddest?.seen} questions`,
    ],
    faults: [
      ...overlaps,
      ...[...groupBy(bank, ({ grade, similarGroup }) => `${grade} ${similarGroup}`)]
        .filter(([, group]) => group.length > CONCEPT_CAP[group[0]!.grade])
        .map(([name]) => `${name} is over its cap`),
      ...(showings.size < LEAST_PICTURES ? [`fewer than ${LEAST_PICTURES} pictures`] : []),
      ...(ideas.length < LEAST_IDEAS ? [`fewer than ${LEAST_IDEAS} concepts`] : []),
    ],
  };
}
