import { upTo } from '@/services/collections';
import { TRAITS, type Trait } from '@/services/figures/nonverbal/figure';
import { slotsOf } from '@/services/figures/nonverbal/kits';
import {
  carries,
  FLIPS,
  linesJoin,
  MARKER_TRAITS,
  sceneOf,
  TURNS,
  type Scene,
  type Sight,
} from './sight';

/** A regularity in one trait's values, read along rows or along columns. */
type Law = (lines: number[][]) => boolean;

const allSame = <T>(items: T[]) => items.every((item) => item === items[0]);

const pairwise = <T, Result>(line: T[], compare: (a: T, b: T) => Result) =>
  line.slice(1).map((next, at) => compare(line[at]!, next));

const bothWays = <T>(rows: T[][]): T[][][] =>
  rows.length === 1 ? [rows] : [rows, rows[0]!.map((_, column) => rows.map((row) => row[column]!))];

const SHIFTS = [
  [0, 1],
  [1, 0],
  [0, 2],
  [2, 0],
  [0, 3],
  [1, 1],
  [1, -1],
] as const;

/** The picture matches itself when shifted, both at the gap and somewhere else. */
function repeats(grid: number[][], { row, column }: Scene): boolean {
  return SHIFTS.some(([down, right]) => {
    let [atGap, elsewhere] = [false, false];
    for (const [y, values] of grid.entries()) {
      for (const [x, value] of values.entries()) {
        const partner = grid[y + down]?.[x + right];
        if (partner === undefined) continue;
        if (partner !== value) return false;
        if ((y === row && x === column) || (y + down === row && x + right === column)) atGap = true;
        else elsewhere = true;
      }
    }
    return atGap && elsewhere;
  });
}

const sameInAnyOrder: Law = (lines) =>
  lines.length > 1 && allSame(lines.map((line) => [...line].sort().join()));

const readsTheSameBackward: Law = (lines) =>
  lines.length === 1 && lines[0]!.join() === [...lines[0]!].reverse().join();

/** Lines change alike: all by the same steps or, in a lone row, by steps that hold or grow evenly. */
const changesAlike =
  (change: (a: number, b: number) => number): Law =>
  (lines) => {
    const steps = lines.map((line) => pairwise(line, change));
    if (lines.length > 1) return allSame(steps.map(String));
    return allSame(steps[0]!) || (steps[0]!.length > 3 && allSame(pairwise(steps[0]!, change)));
  };

/** In every line, the same one of three boxes is made from the other two. */
const combines =
  (combine: (a: number, b: number) => number): Law =>
  (lines) =>
    lines.length > 1 &&
    lines[0]!.length === 3 &&
    ['012', '102', '021', '201', '120', '210'].some(([a, b, made]) =>
      lines.every((line) => combine(line[Number(a)]!, line[Number(b)]!) === line[Number(made)])
    );

const AMOUNT_LAWS = [changesAlike((a, b) => b - a)];
const COUNT_LAWS = [...AMOUNT_LAWS, changesAlike((a, b) => b / a), combines((a, b) => a + b)];
const PART_LAWS = [
  combines((a, b) => a | b),
  combines((a, b) => a & b),
  combines((a, b) => a ^ b),
  combines((a, b) => a & ~b),
];

function trackLaws(places: number): Law[] {
  const mirrors: Law = (lines) =>
    allSame(lines.flatMap((line) => pairwise(line, (a, b) => (a + b) % places)));
  return [changesAlike((a, b) => (b - a + places) % places), mirrors];
}

function lawsFor(trait: Trait, { kit }: Sight): Law[] {
  if (trait === 'size') return AMOUNT_LAWS;
  if (trait === 'count') return COUNT_LAWS;
  if (trait === 'parts') return PART_LAWS;
  return MARKER_TRAITS.includes(trait) ? trackLaws(slotsOf(kit).length) : [];
}

/** The same turns or flips lead along every line. In a lone row, a turn may also grow evenly. */
function movesAlike(lines: Sight[][]): boolean {
  const motions = [...TURNS, ...FLIPS];
  const steps = lines[0]!.slice(1).map((_, at) => at);
  const leads = (motion: number[], step: number) =>
    lines.every((line) => carries(motion, line[step]!, line[step + 1]!));
  // Nobody sees a boot as a turned duck: a motion is only read between copies of one shape.
  if (lines[0]!.length === 2 && !lines.every((line) => allSame(line.map(({ shape }) => shape))))
    return false;
  if (lines.length > 1) return steps.every((step) => motions.some((motion) => leads(motion, step)));
  const quickens = (first: number, gain: number) =>
    steps.length > 3 && steps.every((step) => leads(TURNS[(first + step * gain) % 8]!, step));
  return (
    motions.some((motion) => steps.every((step) => leads(motion, step))) ||
    TURNS.some((_, first) => quickens(first, 1) || quickens(first, 7))
  );
}

const CYCLIC_TRAITS: Trait[] = ['pose', ...MARKER_TRAITS];

/**
 * One visible step does not establish a rotation, so in `A ? C D` "every second cell is D" is a
 * competing rule. A step is visible if neither of its cells is the gap.
 */
function fitsAlternation(values: number[], gapIndex: number): boolean {
  const visibleSteps = pairwise(upTo(values.length), (from, to) => [from, to]).filter(
    (step) => !step.includes(gapIndex)
  );
  const alternateValues = [values[gapIndex - 2], values[gapIndex + 2]];
  return visibleSteps.length < 2 && alternateValues.includes(values[gapIndex]);
}

function isRegular(trait: Trait, scene: Scene): boolean {
  const first = scene.rows[0]![0]!;
  if (scene.rows.every((row) => row.every((sight) => sight[trait] === first[trait]))) return true;
  if (trait === 'pipes' || trait === 'spot') return linesJoin(scene);

  const grid = scene.rows.map((row) => row.map((sight) => sight[trait]));
  if (repeats(grid, scene)) return true;
  if (scene.isPanel) return false;
  const isCyclicRow = grid.length === 1 && CYCLIC_TRAITS.includes(trait);
  if (isCyclicRow && fitsAlternation(grid[0]!, scene.column)) return true;
  if (trait === 'pose' && bothWays(scene.rows).some(movesAlike)) return true;
  const laws = [sameInAnyOrder, readsTheSameBackward, ...lawsFor(trait, first)];
  return bothWays(grid).some((lines) => laws.some((law) => law(lines)));
}

/** The options that leave every trait of the picture following some rule, however far-fetched. */
export const fittingOptions = (stem: string, options: string[]) =>
  options.filter((option) => {
    const scene = sceneOf(stem, option);
    return TRAITS.every((trait) => isRegular(trait, scene));
  });
