import { distinct, sumOf, upTo } from '@/services/collections';
import type { Dice } from '@/services/random';
import { answerOf, type Lure, type Puzzle, type Slip } from './puzzle';

/** How many sets of options compete, and how many stems compete to fit each option. */
const SETS_TRIED = 5;
const STEMS_TRIED = 8;

/** The puzzles of one group at one difficulty, by their answer. */
export type Stock = ReadonlyMap<number, Puzzle[]>;

const knownSlips = new WeakMap<Puzzle, Map<number, Slip>>();

function nearMisses(answer: number): Lure[] {
  const byOne: Lure[] = [
    [answer + 1, 'offByOne', '+'],
    [answer - 1, 'offByOne', '−'],
  ];
  return answer > 20
    ? [...byOne, [answer + 10, 'offByTen', '+'], [answer - 10, 'offByTen', '−']]
    : byOne;
}

function slipsOf(puzzle: Puzzle): Map<number, Slip> {
  let slips = knownSlips.get(puzzle);
  if (!slips) {
    const lures = [...puzzle.lures(), ...nearMisses(answerOf(puzzle))].reverse();
    slips = new Map(lures.map(([value, ...slip]) => [value, slip]));
    slips.delete(answerOf(puzzle));
    knownSlips.set(puzzle, slips);
  }
  return slips;
}

export const slipFor = (puzzle: Puzzle, option: number): Slip =>
  slipsOf(puzzle).get(option) ??
  puzzle.otherwise?.(option) ?? ['estimate', option > answerOf(puzzle) ? '+' : '−'];

/** A point for each option that a real mistake leads to, and one for each kind of mistake. */
function temptation(puzzle: Puzzle, options: number[]): number {
  const kinds = options.flatMap((option) => slipsOf(puzzle).get(option)?.[0] ?? []);
  return kinds.length + distinct(kinds).length;
}

function bestOf<T>(items: T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/**
 * Options first. Each set is some puzzle's answer and lures, kept to numbers that an unused stem
 * has as its answer. A set is judged over all of its members, and only then is the key drawn, evenly.
 * So nothing about the options says which of them the stem was made for.
 */
export function dealOptionsFirst(
  dice: Dice,
  stock: Stock,
  count: number,
  isUnused: (puzzle: Puzzle) => boolean
) {
  const shortlists = new Map<number, Puzzle[]>();
  function stemsFor(answer: number): Puzzle[] {
    if (!shortlists.has(answer))
      shortlists.set(answer, dice.sample(stock.get(answer) ?? [], STEMS_TRIED).filter(isUnused));
    return shortlists.get(answer)!;
  }
  const answers = [...stock.keys()];

  function optionsAround(model: Puzzle): number[] {
    const centre = answerOf(model);
    const nearest = [...answers].sort((a, b) => Math.abs(a - centre) - Math.abs(b - centre));
    const options: number[] = [];
    for (const option of distinct([
      centre,
      ...dice.shuffle([...slipsOf(model).keys()]),
      ...nearest,
    ])) {
      if (options.length < count && stemsFor(option).length > 0) options.push(option);
    }
    return options;
  }

  const bestStem = (key: number, options: number[]) =>
    bestOf(stemsFor(key), (puzzle) => temptation(puzzle, options))!;
  const sets = upTo(SETS_TRIED)
    .map(() => optionsAround(dice.pick(stock.get(dice.pick(answers))!)))
    .filter(({ length }) => length === count);
  const options = bestOf(sets, (set) => sumOf(set, (key) => temptation(bestStem(key, set), set)));
  return options && { options, puzzle: bestStem(dice.pick(options), options) };
}
