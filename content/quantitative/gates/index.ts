import { keyOf, type Question } from '@/services/bank/question';
import { answerFaults } from '../solver';
import { rangeFaults } from './range';
import { isSlipTrue } from './slipTruth';

export function quantitativeFaults(question: Question): string[] {
  const { grade, stemImage: stem, options, correctOptionId } = question;
  if (!stem) return ['there is no stem'];
  const key = keyOf(question).image;
  const wrong = options.filter(({ id }) => id !== correctOptionId);
  const images = wrong.map(({ image }) => image);
  return [
    ...answerFaults(stem, key, images),
    ...rangeFaults(grade, stem, key, images),
    ...wrong
      .filter(({ image, slip = '' }) => !isSlipTrue(stem, key, image, slip))
      .map(({ image, slip }) => `"${slip}" is not true of ${image}`),
  ];
}
