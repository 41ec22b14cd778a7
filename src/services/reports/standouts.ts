import { compareHighestFirst, getAccuracy, hasEnoughAttempts, type SkillTally } from './tally';

const LIST_LENGTH = 2;

/** A skill that ranks first for both lists is a strength at or above this accuracy. */
const STRENGTH_THRESHOLD = 0.7;

/**
 * Selects the highest and lowest skills by accuracy. The lists take one skill each per round, so
 * that both have an entry when only two or three skills have enough attempts.
 */
export function standoutsOf(tallies: SkillTally[]) {
  const eligible = tallies.filter(hasEnoughAttempts);
  const highestFirst = eligible.filter(({ correct }) => correct > 0).sort(compareHighestFirst);
  const lowestFirst = eligible
    .filter(({ correct, attempted }) => correct < attempted)
    .sort((a, b) => getAccuracy(a) - getAccuracy(b) || b.attempted - a.attempted);

  const strengths: SkillTally[] = [];
  const nextSteps: SkillTally[] = [];
  const isUnassigned = (tally: SkillTally) =>
    !strengths.includes(tally) && !nextSteps.includes(tally);

  function assignFirst(candidates: SkillTally[], list: SkillTally[]) {
    const candidate = candidates.find(isUnassigned);
    if (candidate) list.push(candidate);
  }

  for (let round = 0; round < LIST_LENGTH; round++) {
    const highest = highestFirst.find(isUnassigned);
    if (highest && getAccuracy(highest) >= STRENGTH_THRESHOLD) {
      assignFirst(highestFirst, strengths);
      assignFirst(lowestFirst, nextSteps);
    } else {
      assignFirst(lowestFirst, nextSteps);
      assignFirst(highestFirst, strengths);
    }
  }
  return { strengths, nextSteps };
}
