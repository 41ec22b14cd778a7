import { distinct } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { TRAIT_LETTERS, type Trait } from '@/services/figures/nonverbal/figure';
import type { Dice } from '@/services/random';
import { besideGap, overBoard } from '../maker/layouts';
import { arrows, badges, say } from '../maker/phrases';
import type { Board, Rule, Strand } from '../maker/types';
import type { TraitPool } from './pools';

/** Which of up to three values a cell takes. */
type Plan = (line: number, place: number) => number;
type Teaching = (values: number[][], board: Board, letter: string) => Omit<Strand, 'values'>;

/** Deals the offered values out by a plan, so the stem shows the very values that the options do. */
function arranged(
  pool: TraitPool,
  load: number,
  plan: (dice: Dice, board: Board) => Plan,
  teach: Teaching
): Rule {
  return {
    trait: pool.trait,
    load,
    offer: (dice) => dice.sample(pool.values, 3),
    fit(answer, offered, dice, board) {
      const roleAt = plan(dice, board);
      const cast = dice.shuffle(offered.filter((value) => value !== answer));
      cast.splice(roleAt(board.line, board.place), 0, answer);
      const values = overBoard(board, (line, place) => cast[roleAt(line, place)]!);
      return { values, ...teach(values, board, TRAIT_LETTERS[pool.trait]) };
    },
  };
}

const lettered = (trait: Trait, board: Board, values: number[][], first: number[]) =>
  badges(board, values, trait === 'count' ? undefined : distinct(first));

/** Teaches that these cells all share the gap's value. */
function sharedBy(cells: number[], board: Board, phrase: string): Omit<Strand, 'values'> {
  const beside = besideGap(board).filter((cell) => cells.includes(cell));
  const label = board.stem === 'grid' ? '=' : '';
  return {
    lit: cells,
    tell: () => phrase,
    marks: () => beside.map((cell) => highlight.hop(cell, board.gap, label)),
  };
}

/** The same in every piece of a panel. */
export const allOver = (pool: TraitPool) =>
  arranged(
    pool,
    1,
    () => () => 0,
    (values, board, letter) =>
      sharedBy(besideGap(board), board, say('allOver', letter, values[0]![0]!))
  );

/** Each line keeps a value of its own. */
export const kept = (pool: TraitPool) =>
  arranged(
    pool,
    1,
    () => (line) => line,
    (values, board, letter) =>
      sharedBy(
        board.lines[board.line]!,
        board,
        say('kept', board.way, letter, values[board.line]![0]!)
      )
  );

/** Each column of a panel keeps its value. */
export const keptDown = (pool: TraitPool) =>
  arranged(
    pool,
    1,
    (dice) => {
      const order = dice.pick(['01010', '01210', '01201']);
      return (_, place) => Number(order[place]);
    },
    (values, board, letter) => {
      const column = board.lines.map((cells) => cells[board.place]!);
      return sharedBy(column, board, say('kept', 'c', letter, values[0]![board.place]!));
    }
  );

/** The same all through the stem, though wrong options may differ in it. */
export const steady = (pool: TraitPool): Rule => ({ ...allOver(pool), load: 0 });

/** The same all through the stem and the options. */
export const fixed = (pool: TraitPool): Rule => ({
  ...steady(pool),
  offer: (dice) => [dice.pick(pool.values)],
});

/** Tells the lines apart, so that the answer cannot be copied from another line. */
export const perLine = (pool: TraitPool): Rule => ({ ...kept(pool), load: 0 });

/** A unit such as `001` over and over. In a panel, each row starts one place further on. */
export const repeating = (pool: TraitPool, ...units: string[]) =>
  arranged(
    pool,
    units[0]!.length - 1,
    (dice, { slant }) => {
      const unit = dice.pick(units);
      const shift = unit.length + slant;
      return (line, place) => Number(unit[(place + line * shift) % unit.length]);
    },
    (values, board, letter) => ({
      tell: () => say('repeats', letter, ...values[board.line]!.slice(0, units[0]!.length)),
      marks: lettered(pool.trait, board, values, values[board.line]!),
    })
  );

function changePhrase(trait: Trait, subject: string, way: string, order: number[]): string {
  const letter = TRAIT_LETTERS[trait];
  const [from = 0, to = 0] = order;
  if (order.length > 2) return say('ordered', way, letter, ...order);
  if (trait === 'count') return say('countChanges', way, from, to);
  if (trait === 'fill' || trait === 'size') return say('goesFrom', subject, letter, from, to);
  if (from && to) return say('becomes', letter, from, to);
  return say(to ? 'gains' : 'loses', subject, letter, from + to);
}

/** Every line goes through the same values in the same order. */
export const changing = (pool: TraitPool) =>
  arranged(
    pool,
    2,
    () => (_, place) => place,
    (values, board) => ({
      tell: (subject) => changePhrase(pool.trait, subject, board.way, values[0]!),
      marks: pool.trait === 'count' ? badges(board, values) : arrows(board),
    })
  );

/** In a pair, a part appears or goes away. */
export const added = (pool: TraitPool): Rule => ({
  ...changing(pool),
  offer: (dice) => dice.shuffle([0, ...dice.sample(pool.values, 2)]),
  fit: (answer, offered, ...rest) => changing(pool).fit(answer, answer ? [0] : offered, ...rest),
});

/** Every row and column has each of three values once. */
export const oneOfEach = (pool: TraitPool) =>
  arranged(
    pool,
    3,
    (_, { slant }) =>
      (line, place) =>
        (place + line * (3 + slant)) % 3,
    (values, board, letter) => ({
      tell: () => say('oneOfEach', letter, ...values[0]!),
      marks: lettered(pool.trait, board, values, values[0]!),
    })
  );

/** Slants the other way. Two patterns with the same slant would merge into a single rule. */
export const crosswise = (rule: Rule): Rule => ({
  ...rule,
  fit: (answer, offered, dice, board) =>
    rule.fit(answer, offered, dice, { ...board, slant: -board.slant }),
});
