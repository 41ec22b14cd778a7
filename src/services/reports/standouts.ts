import { accuracyOf, hasEnough, type SkillTally } from './tally';

const PLACES = 2;

/** A skill that is both the best and the weakest one left is a strength from here up. */
const SECURE_ACCURACY = 0.7;

/** The best and the weakest skills. The lists pick in turn, so that few skills are shared fairly. */
export function standoutsOf(tallies: SkillTally[]) {
  const ranked = (direction: number, never: number) =>
    tallies
      .filter((tally) => hasEnough(tally) && accuracyOf(tally) !== never)
      .sort((a, b) => direction * (accuracyOf(a) - accuracyOf(b)) || b.attempted - a.attempted);
  const [best, weakest] = [ranked(-1, 0), ranked(1, 1)];

  const strengths: SkillTally[] = [];
  const nextSteps: SkillTally[] = [];
  const isFree = (tally: SkillTally) => !strengths.includes(tally) && !nextSteps.includes(tally);
  const pickStrength = () => strengths.push(...best.filter(isFree).slice(0, 1));
  const pickNextStep = () => nextSteps.push(...weakest.filter(isFree).slice(0, 1));

  for (let place = 0; place < PLACES; place++) {
    const leader = best.find(isFree);
    const secure = leader && accuracyOf(leader) >= SECURE_ACCURACY;
    for (const pick of secure ? [pickStrength, pickNextStep] : [pickNextStep, pickStrength]) pick();
  }
  return { strengths, nextSteps };
}
