import { keyOf, type Question } from '@/services/bank/question';
import type { Grade } from '@/services/bank/vocabulary';
import { groupBy } from '@/services/collections';
import { readPhrase } from '@/services/wording/phrase';
import { asPoints } from '../audit/guessers';
import { drawFamilies } from '../engine/drawFamilies';
import type { AreaContent } from '../engine/types';
import { recipes } from './families';
import { quantitativeFaults } from './gates';
import { getFingerprints } from './gates/duplicates';
import { numberGuessers } from './guessers';
import { familyFrom } from './kit/family';
import { answerFaults } from './solver';
import { amountIn } from './solver/read';

function draw() {
  // Families leave out what was already asked before they draw a key, since a later veto would skew it.
  const asked = new Set<string>();
  const isUnasked = (grade: Grade, stem: string, answer: number) =>
    ![stem, ...getFingerprints(grade, stem, answer)].some((entry) => asked.has(entry));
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
    asked.add(stem!);
    for (const fingerprint of getFingerprints(grade, stem!, amountIn(key))) asked.add(fingerprint);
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
  const fingerprints = bank.flatMap((question) =>
    getFingerprints(question.grade, question.stemImage!, amountIn(keyOf(question).image))
  );
  return {
    notes: [`slips, as percentages of wrong options: ${shares.join(', ')}`],
    faults: [...groupBy(fingerprints, (fingerprint) => fingerprint)]
      .filter(([, { length }]) => length > 1)
      .map(([fingerprint]) => `duplicate questions in grade ${fingerprint}`),
  };
}

export const quantitativeContent: AreaContent = {
  draw,
  faultsOf: quantitativeFaults,
  guessers: numberGuessers,
  survey,
};
