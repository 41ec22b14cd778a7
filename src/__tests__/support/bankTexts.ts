import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { wordSentence, wordSlip } from '@/services/wording';
import { shippedBank } from './shippedBank';

export const listAllQuestions = () =>
  GRADES.flatMap((grade) => AREAS.flatMap((area) => shippedBank(grade, area)));

/** Returns the text of each walk-through step, the hint and each wrong option's sentence. */
export const listTeachingSentences = ({ area, steps, hint, options }, language) => [
  ...[...steps, hint].map(({ say }) => wordSentence(area, say, language)),
  ...options.flatMap(({ slip }) => (slip ? wordSlip(area, slip, language) : [])),
];
