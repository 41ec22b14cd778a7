import type { Step } from '@/services/bank/question';
import { highlight } from '@/services/figures/highlights';
import type { Load } from '@/services/figures/quantitative/names';
import type { Dice } from '@/services/random';
import { inEnglish, inSpanish } from '@/services/wording/quantitative/arithmetic';
import { say, told } from './lesson';
import { copyOf, failedCheck } from './link';
import { labelOf, operate, type Move, type Operation } from './moves';
import { arranged, numeralsIn } from './presentations';
import type { Lure, Rule } from './puzzle';

/** Lets a lesson point at the shapes on the pans. */
interface Pans {
  /** A step that works out a shape's weight and pins it on each such shape. */
  weighs(load: Load, from: number, operation: Operation): Step;
  cellsWith(load: Load): number[];
}

interface Weighing {
  /** The numbers on the pans, in the order of the pattern's `#` places. */
  weights: number[];
  answer: number;
  /** Leads from the answer to a weight that the balances give. */
  check: Move;
  effort: number;
  lures(): Lure[];
  /** The answer drops into the gap during the last one. */
  steps(pans: Pans): Step[];
}

interface WeighingPlan {
  name: string;
  scenes: string[];
  /** The balances, such as `circle circle=#|circle triangle=#`. */
  balances: string;
  asked: Load[];
  invent(dice: Dice): Weighing;
}

function pansOf(balances: string): Pans {
  // A balance's cells are its pans, and then the things on them.
  const cells = [...balances.split(/[|=]/).map(() => 'pan'), ...balances.split(/[|= ]/)];
  const cellsWith = (load: Load) => cells.flatMap((thing, at) => (thing === load ? [at] : []));
  return {
    cellsWith,
    weighs(load, from, operation) {
      const weight = operate(from, operation);
      return told(
        say('weighs', load, from + labelOf([operation]), weight),
        ...cellsWith(load).map((cell) => highlight.tag(cell, weight))
      );
    },
  };
}

const promptFor = ([load, ...others]: Load[]) =>
  others.length > 0
    ? {
        en: 'How much do the two shapes weigh together?',
        es: '¿Cuánto pesan juntas las dos figuras?',
      }
    : {
        en: `How much does one ${inEnglish.load(load!)} weigh?`,
        es: `¿Cuánto pesa un ${inSpanish.load(load!)}?`,
      };

/** A rule that asks for the weight of a shape. */
export function weighingRule({ name, scenes, balances, asked, invent }: WeighingPlan): Rule {
  const pattern = `${balances}|${asked.join(' ')}`.replace(/[a-z]+/g, 'load:$&');
  const hint = told(
    say(balances.includes('|') ? 'hintBalances' : 'hintAlike'),
    highlight.light(0, 1)
  );
  const teach = (weighing: Weighing) => {
    const steps = weighing.steps(pansOf(balances));
    const last = steps.pop()!;
    return {
      prompt: promptFor(asked),
      hint,
      steps: [...steps, told(last.say, last.show, highlight.answer())],
    };
  };
  return {
    name,
    shownAs: arranged(pattern, numeralsIn(...scenes)),
    invent(dice) {
      const weighing = invent(dice);
      const { weights, answer, check, effort } = weighing;
      return {
        numbers: [...weights, answer],
        gap: weights.length,
        effort,
        lures: () => [...weighing.lures(), ...weights.map(copyOf)],
        otherwise: (option) => failedCheck(answer, check, option),
        teach: () => teach(weighing),
      };
    },
  };
}

export const several = (count: number, load: Load) => Array<Load>(count).fill(load).join(' ');
