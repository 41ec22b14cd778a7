import type { Question } from '@/services/bank/question';
import type { Grade } from '@/services/bank/vocabulary';
import { groupBy } from '@/services/collections';
import { readPhrase } from '@/services/wording/phrase';
import { asPoints } from '../audit/guessers';
import { drawFamilies } from '../engine/drawFamilies';
import type { AreaContent } from '../engine/types';
import { recipes } from './families';
import { quantitativeFaults } from './gates';
import { numberGuessers } from './guessers';
import { familyFrom } from './kit/family';
import { answerFaults } from './solver';
import { essenceOf } from './solver/read';

const askedIn = (grade: Grade, stem: string) => `${grade} ${essenceOf(stem)}`;

function draw() {
  // Families leave out what was already asked before they draw a key, since a later veto would skew it.
  const asked = new Set<string>();
  const isUnasked = (grade: Grade, stem: string) =>
    !asked.has(stem) && !asked.has(askedIn(grade, stem));
  const families = recipes.map((recipe) => familyFrom(recipe, isUnasked));
  // Only a rival answer is bad luck, to be drawn again. Any other fault is a bug, and stops the build.
  return drawFamilies(families, ({ grade, stem, key, wrong }) => {
    if (
      answerFaults(
        stem!,
        key,
        wrong.map(({ image }) => image)
      ).length > 0
    )
      return false;
    asked.add(stem!).add(askedIn(grade, stem!));
    return true;
  });
}

function survey(bank: Question[]) {
  const slips = bank.flatMap(({ options }) =>
    options.flatMap(({ slip }) => (slip ? [readPhrase(slip).key] : []))
  );
  const shares = [...groupBy(slips, (slip) => slip)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([slip, { length }]) => `${slip} ${asPoints(length / slips.length)}`);
  return {
    notes: [`slips, as percentages of wrong options: ${shares.join(', ')}`],
    faults: [...groupBy(bank, ({ grade, stemImage }) => askedIn(grade, stemImage!))]
      .filter(([, { length }]) => length > 1)
      .map(([essence]) => `the same numbers and gap twice in grade ${essence}`),
  };
}

export const quantitativeContent: AreaContent = {
  draw,
  faultsOf: quantitativeFaults,
  guessers: numberGuessers,
  survey,
};
