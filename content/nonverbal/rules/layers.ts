import { sumOf, upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { slotsOf, type KITS } from '@/services/figures/nonverbal/kits';
import type { Dice } from '@/services/random';
import { downward, fixedGap, THREE_BY_THREE } from '../maker/layouts';
import { CUBE_WALK } from '../maker/options';
import { blame, say } from '../maker/phrases';
import type { Layout, Puzzle, Rule } from '../maker/types';
import { fixed } from './arrangements';
import { kits, PAINT, ROUND_CENTRE, SIMPLE } from './pools';

/** Where a part is among the first two boxes of a line. */
const [FIRST, SECOND, BOTH] = [1, 2, 3];

/** For each rule: where the parts are that reach the third box, and those that do not. */
const LOGIC = {
  overlay: { load: 5, stay: [FIRST, SECOND, BOTH], go: [] },
  takeAway: { load: 6, stay: [FIRST], go: [BOTH] },
  shared: { load: 7, stay: [BOTH], go: [FIRST, SECOND] },
  notShared: { load: 8, stay: [FIRST, SECOND], go: [BOTH] },
};
type Logic = keyof typeof LOGIC;
type Kit = (typeof KITS)[number];

/**
 * Taking away, read backward, is overlay, and any option that holds all of the key's parts could
 * fit that. So its options all have the same number of parts.
 */
const TWO_OF_FOUR = ['1100', '0110', '0011', '1001', '1010'].map((picks) => [...picks].map(Number));

const maskOf = (slots: number[]) => sumOf(slots, (slot) => 1 << slot);

/** Three boxes that show every case of the rule that their parts allow. */
function lineOf(logic: Logic, staying: number[], going: number[], dice: Dice): number[] {
  const { stay, go } = LOGIC[logic];
  const dealt = (slots: number[], homes: number[]) =>
    dice.shuffle(slots).map((slot, at) => ({ slot, home: homes[at % homes.length] ?? 0 }));
  const parts = [...dealt(staying, stay), ...dealt(going, go)];
  const box = (which: number) =>
    maskOf(parts.filter(({ home }) => home & which).map(({ slot }) => slot));
  return [box(FIRST), box(SECOND), maskOf(staying)];
}

function marksFor(logic: Logic, [first = 0, second = 0, third = 0]: number[]): string[] {
  if (logic === 'overlay') return [highlight.slide(first, third), highlight.slide(second, third)];
  if (logic !== 'takeAway') return [highlight.hop(second, third)];
  return [highlight.hop(first, second, '−'), highlight.hop(second, third, '=')];
}

function layering(logic: Logic, kit: number, crowded: boolean): Rule {
  const slots = upTo(slotsOf(kit).length);
  const extra = Number(crowded);
  const goingCount = (logic === 'notShared' && slots.length <= 6 ? 1 : 2) + extra;
  const patterns = logic === 'takeAway' ? TWO_OF_FOUR : CUBE_WALK;
  // Options share this many parts, and differ in a few more.
  const settled = (slots.length > 6 ? 1 + extra : 1) + Number(LOGIC[logic].stay.length > 1);
  return {
    trait: 'parts',
    load: LOGIC[logic].load + extra,
    offer(dice) {
      const order = dice.shuffle(slots);
      const common = maskOf(order.slice(-settled));
      const flipped =
        logic === 'takeAway' ? 0 : maskOf(order.slice(0, 3).filter(() => dice.between(0, 1)));
      return patterns.map(
        (corner) => common | (flipped ^ maskOf(order.filter((_, at) => corner[at])))
      );
    },
    fit(answer, offered, dice, board) {
      const tempts = (slot: number) => Number(offered.some((mask) => mask & (1 << slot)));
      const values = board.lines.map((_, line) => {
        const isOwn = line === board.line;
        const staying = isOwn
          ? slots.filter((slot) => answer & (1 << slot))
          : dice.sample(slots, settled + dice.between(1, 2));
        const rest = dice.shuffle(slots.filter((slot) => !staying.includes(slot)));
        // The parts that wrong options keep are in the gap's line, so a glance cannot rule them out.
        if (isOwn) rest.sort((a, b) => tempts(b) - tempts(a));
        return lineOf(logic, staying, rest.slice(0, goingCount), dice);
      });
      return {
        values,
        tell: (subject) => say(logic, kit, subject),
        marks: (line) => marksFor(logic, board.lines[line]!),
        slip: () => (logic === 'takeAway' ? blame('notTaken') : undefined),
      };
    },
  };
}

const DRESSING: Partial<Record<Kit, Rule[]>> = {
  pegs: [fixed(SIMPLE), fixed(PAINT)],
  petals: [fixed(ROUND_CENTRE)],
};

/** The third box of each line comes from the first two. Its twist is to have more parts. */
export function layered(
  logic: Logic,
  kit: Kit,
  layout: Layout,
  others = DRESSING[kit] ?? []
): Puzzle {
  const pool = kits(kit);
  return {
    kind: 'parts',
    layout: fixedGap(layout),
    rules: [layering(logic, pool.values[0]!, false), ...others, fixed(pool)],
    twist: layering(logic, pool.values[0]!, true),
  };
}

/** Rows are read first, so a rule that holds only down the columns takes longer to find. */
const IN_COLUMNS = { ...downward(THREE_BY_THREE), load: THREE_BY_THREE.load + 1 };

/** The presentations that every rule of this kind has. */
export const layeredPuzzles = (logic: Logic): Record<string, Puzzle> => ({
  spokes: layered(logic, 'spokes', THREE_BY_THREE),
  'line-drawing': layered(logic, 'fence', THREE_BY_THREE),
  'shaded-squares': layered(logic, 'squares', THREE_BY_THREE),
  petals: layered(logic, 'petals', THREE_BY_THREE),
  pegs: layered(logic, 'pegs', THREE_BY_THREE),
  badge: layered(logic, 'badge', THREE_BY_THREE),
  'wheel-down': layered(logic, 'wheel', IN_COLUMNS),
  'line-drawing-down': layered(logic, 'fence', IN_COLUMNS),
});
