import type { Area } from '../bank/vocabulary';

/** `attempted` counts answers only. Questions left blank are counted beside them. */
export interface Tally {
  attempted: number;
  correct: number;
  blank: number;
}

export interface SkillTally extends Tally {
  area: Area;
  skill: string;
}

const FEWEST_ATTEMPTS = 5;

export const hasEnough = ({ attempted }: Tally) => attempted >= FEWEST_ATTEMPTS;

export const accuracyOf = ({ correct, attempted }: Tally) => correct / attempted;
