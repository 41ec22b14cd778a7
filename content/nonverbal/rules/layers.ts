import { sumOf, upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { slotsOf, type KITS } from '@/services/figures/nonverbal/kits';
import type { Dice } from '@/services/random';
import { downward, fixedGap, THREE_BY_THREE } from '../maker/layouts';
import { blame, say } from '../maker/phrases';
import type { Layout, Puzzle, Rule } from '../maker/types';
import { fixed } from './arrangements';
import { kits, PAINT, ROUND_CENTRE, SIMPLE } from './pools';

/** Where a part is among the first two boxes of a line. */
const [FIRST, SECOND, BOTH] = [1, 2, 3];

/** Which of the contested parts each option has. Each is one part away from the next. */
const ONE_OR_TWO = ['010', '110', '100', '101', '001'];

/**
 * Taking away, read backward, is overlay, and any option that holds all of the key's parts could
 * fit that. So its options all have the same number of parts.
 */
const TWO_OF_FOUR = ['1100', '0110', '0011', '1001', '1010'];

/**
 * `stay` and `go` say where the parts are that reach the third box, and those that do not.
 * `common` is how many parts all the options share.
 */
const LOGIC = {
  overlay: { load: 5, stay: [FIRST, SECOND, BOTH], go: [], common: 2, contested: ONE_OR_TWO },
  takeAway: { load: 6, stay: [FIRST], go: [BOTH], common: 0, contested: TWO_OF_FOUR },
  shared: { load: 7, stay: [BOTH], go: [FIRST, SECOND], common: 1, contested: ONE_OR_TWO },
  notShared: { load: 8, stay: [FIRST, SECOND], go: [BOTH], common: 1, contested: ONE_OR_TWO },
};
type Logic = keyof typeof LOGIC;
type Kit = (typeof KITS)[number];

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
  const goingCount = slots.length > 6 ? 2 + extra : 2;
  const common = LOGIC[logic].common + extra;
  return {
    trait: 'parts',
    load: LOGIC[logic].load + extra,
    offer(dice) {
      const order = dice.shuffle(slots);
      return LOGIC[logic].contested.map((picks) =>
        maskOf(order.filter((_, at) => at < common || picks[at - common] === '1'))
      );
    },
    fit(answer, offered, dice, board) {
      const tempts = (slot: number) => Number(offered.some((mask) => mask & (1 << slot)));
      const values = board.lines.map((_, line) => {
        const isOwn = line === board.line;
        const staying = isOwn
          ? slots.filter((slot) => answer & (1 << slot))
          : dice.sample(slots, common + dice.between(1, 2));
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
