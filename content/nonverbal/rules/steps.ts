import { distinct, upTo } from '@/services/collections';
import { arrows, badges, say } from '../maker/phrases';
import type { Board, Rule } from '../maker/types';
import type { TraitPool } from './pools';

/** A size or a count that rises or falls evenly. `staggered` lines start from different values. */
export function stepping(
  { trait, values: pool }: TraitPool,
  { by = 1, staggered = false } = {}
): Rule {
  const runsOn = ({ length }: Board) =>
    [by, -by]
      .flatMap((step) => pool.map((start) => upTo(length).map((place) => start + place * step)))
      .filter((run) => run.every((value) => pool.includes(value)));
  const stepOf = (run: number[]) => run[1]! - run[0]!;
  return {
    trait,
    load: 1 + by + Number(staggered),
    offer(dice, board) {
      const possible = distinct(runsOn(board).map((run) => run[board.place]!)).sort();
      const from = dice.between(0, Math.max(0, possible.length - 3));
      return dice.shuffle(possible.slice(from, from + 3));
    },
    fit(answer, _offered, dice, board) {
      const runs = runsOn(board);
      const own = dice.pick(runs.filter((run) => run[board.place] === answer));
      const others = dice.shuffle(runs.filter((run) => run !== own && stepOf(run) === stepOf(own)));
      const values = board.lines.map((_, line) =>
        staggered && line !== board.line ? others.pop()! : own
      );
      return {
        values,
        tell: (subject) => say(trait === 'count' ? 'counts' : 'grows', subject, stepOf(own)),
        marks: trait === 'count' ? badges(board, values) : arrows(board),
      };
    },
  };
}
