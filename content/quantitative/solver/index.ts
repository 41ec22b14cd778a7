import { inChunks, sumOf } from '@/services/collections';
import { GAP } from '@/services/figures/types';
import { levelWeights } from './balances';
import { gridRulesMet, pyramidRules } from './grids';
import { findLocalRun } from './localRuns';
import { pairRules } from './pairs';
import { amountIn, filledWith, sightOf, type Arrangement } from './read';
import { rulesMet, sameChange, type Pair } from './relations';
import { rowRules } from './rows';

const inOrder = (numbers: number[]) => [...numbers].sort().join();

const JUDGES: Record<Exclude<Arrangement, 'balances'>, (numbers: number[]) => string[]> = {
  row: (numbers) => rulesMet(rowRules, numbers),
  pairs: (numbers) =>
    rulesMet(
      pairRules,
      inChunks(numbers, 2).map(([from = 0, to = 0]): Pair => [from, to])
    ),
  grid: gridRulesMet,
  pyramid: (numbers) => rulesMet(pyramidRules, numbers),
  whole: (numbers) =>
    sumOf(numbers.slice(0, -1), (part) => part) === numbers.at(-1)
      ? ['the parts make the whole']
      : [],
  shelves(numbers) {
    const [upper = [], lower = []] = inChunks(numbers, numbers.length / 2);
    return [
      ...(inOrder(upper) === inOrder(lower) ? ['the same amounts'] : []),
      ...(sameChange(upper.map((from, at) => [from, lower[at]!]))
        ? ['the same change downward']
        : []),
    ];
  },
};

/** For each option, the rules that hold once it is in the gap. It sees only the figures. */
export function rulesFitting(stem: string, options: string[]): string[][] {
  const sight = sightOf(stem);
  const amounts = options.map(amountIn);
  if (sight.arrangement === 'balances') {
    const possible = levelWeights(sight.text).map((weights) => weights[GAP]);
    return amounts.map((amount) => (possible.includes(amount) ? ['level balances'] : []));
  }
  const judge = JUDGES[sight.arrangement];
  return amounts.map((amount) => judge(filledWith(sight, amount).split('|').map(Number)));
}

/** Whether a coincidental run gives away the key of a grid whose rule is not a run. */
function hasGridShortcut(stem: string, key: string, keyRules: string[]): boolean {
  const isRunGrid = keyRules.includes('equal steps') || keyRules.includes('equal ratios');
  return (
    sightOf(stem).arrangement === 'grid' && !isRunGrid && findLocalRun(stem, key) !== undefined
  );
}

/** The key must fit a rule. No wrong option may fit any rule, or complete a local run. */
export function answerFaults(stem: string, key: string, wrong: string[]): string[] {
  const [keyRules = [], ...wrongOptionRules] = rulesFitting(stem, [key, ...wrong]);
  return [
    ...(keyRules.length === 0 ? ['the key fits no rule'] : []),
    ...(hasGridShortcut(stem, key, keyRules) ? ['a local run gives the key away'] : []),
    ...wrong.flatMap((option, index) => {
      const [rule] = wrongOptionRules[index]!;
      if (rule) return [`${option} also fits: ${rule}`];
      const run = findLocalRun(stem, option);
      return run ? [`${option} completes the local run ${run.join(', ')}`] : [];
    }),
  ];
}
