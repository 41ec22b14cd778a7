import { keyOf, type Question } from '@/services/bank/question';
import { groupBy } from '@/services/collections';
import { itemOf } from '@/services/figures/verbal/items';
import type { AreaContent } from '../engine/types';
import { chooseSets } from './choose';
import { concepts } from './concepts';
import { dealForms } from './forms';
import { setFaults } from './gates';
import { memoryGuessers } from './guessers';
import { surveyBank } from './survey';
import { draftOf } from './teach';

function faultsOf(question: Question): string[] {
  const key = itemOf(keyOf(question).image);
  const members = question.options.map(({ image }) => itemOf(image)).filter((item) => item !== key);
  const concept = concepts.find(({ name }) => name === question.similarGroup);
  const odd = concept?.outsiders.find(
    ({ item, resembles }) => item === key && (!resembles || members.includes(resembles))
  );
  if (!concept || !odd) return [`${key} is not a sure outsider of ${question.similarGroup}`];
  return setFaults({ concept, grade: question.grade, members, odd });
}

export const verbalContent: AreaContent = {
  draw: () =>
    [...groupBy(chooseSets().map(draftOf), ({ grade }) => grade).values()].flatMap(dealForms),
  faultsOf,
  guessers: memoryGuessers,
  survey: surveyBank,
};
