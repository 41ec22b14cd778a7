import { upTo } from '@/services/collections';
import { highlight, type FlipAxis } from '@/services/figures/highlights';
import { TRAIT_LETTERS } from '@/services/figures/nonverbal/figure';
import { MIRRORED } from '@/services/figures/nonverbal/geometry';
import type { Dice } from '@/services/random';
import { overBoard } from '../maker/layouts';
import { blame, eachStep, say } from '../maker/phrases';
import type { Board, Rule } from '../maker/types';
import { steady } from './arrangements';
import { HEADING } from './pools';

export interface Pace {
  /** Eighths of a turn, or places on a track. */
  by?: number;
  /** Each line starts somewhere else. */
  staggered?: boolean;
  /** One step, then two, then three. */
  quickening?: boolean;
}

const wrapped = (value: number, places: number) => ((value % places) + places) % places;
const handOf = (pose: number) => (pose >= MIRRORED ? MIRRORED : 0);
const paceLoad = ({ staggered, quickening }: Pace) => (staggered ? 1 : 0) + (quickening ? 4 : 0);

const BOTH_HANDS = [0, MIRRORED].flatMap((hand) => HEADING.values.map((turn) => hand + turn));

/** Positions on a circle of `places`, going one way or the other, with `answer` at the gap. */
function circling(
  answer: number,
  places: number,
  starts: number[],
  pace: Pace,
  dice: Dice,
  board: Board
) {
  const step = dice.pick([1, -1]) * (pace.by ?? 1);
  const gone = (place: number) => step * (pace.quickening ? (place * (place + 1)) / 2 : place);
  const stride = (place: number) => gone(place + 1) - gone(place);
  const leads = dice.shuffle(starts);
  const positions = overBoard(board, (line, place) => {
    const lead = pace.staggered && line !== board.line ? leads[line]! : 0;
    return wrapped(answer + lead + gone(place) - gone(board.place), places);
  });
  const backward = board.place > 0 ? wrapped(answer - 2 * stride(board.place - 1), places) : null;
  return { step, stride, positions, backward };
}

/** With `mirrorLures`, which need a lopsided shape, some options are mirror images of the others. */
export function turning({
  mirrorLures = false,
  ...pace
}: Pace & { mirrorLures?: boolean } = {}): Rule {
  const by = pace.by ?? 2;
  const headings = by === 1 ? upTo(8) : HEADING.values;
  return {
    trait: 'pose',
    load: 3 + Number(by === 1) + Number(mirrorLures) + paceLoad(pace),
    offer: (dice) => dice.shuffle(mirrorLures ? BOTH_HANDS : headings),
    fit(answer, _offered, dice, board) {
      const hand = handOf(answer);
      const path = circling(answer - hand, 8, headings.slice(1), { ...pace, by }, dice, board);
      return {
        values: path.positions.map((line) => line.map((turn) => hand + turn)),
        tell: (subject) => say(pace.quickening ? 'turnsMore' : 'turns', subject, path.step),
        marks: eachStep(board, (from, to, place) =>
          highlight.turn(from, to, 45 * path.stride(place))
        ),
        slip(chosen) {
          if (handOf(chosen) !== hand) return blame('flipped');
          return chosen - hand === path.backward ? blame('wrongWay') : undefined;
        },
      };
    },
  };
}

/** Each box mirrors the one before. Unless `tipped`, shapes stand upright or upside down. */
export function mirroring(axis: FlipAxis, { staggered = false, tipped = false } = {}): Rule {
  const poses = BOTH_HANDS.filter((pose) => tipped || pose % 4 === 0);
  const reflected = (pose: number) =>
    MIRRORED - handOf(pose) + wrapped((axis === 'x' ? 0 : 4) - pose, 8);
  return {
    trait: 'pose',
    load: 3 + Number(staggered) + Number(tipped),
    offer: (dice) => dice.shuffle(poses),
    fit(answer, _offered, dice, board) {
      const others = dice.shuffle(poses.filter((pose) => pose !== answer));
      return {
        values: overBoard(board, (line, place) => {
          const pose = staggered && line !== board.line ? others[line]! : answer;
          return (place - board.place) % 2 ? reflected(pose) : pose;
        }),
        tell: (subject) => say('flips', subject, axis),
        marks: eachStep(board, (from, to) => highlight.flip(from, to, axis)),
        slip: (chosen) => (handOf(chosen) === handOf(answer) ? undefined : blame('notFlipped')),
      };
    },
  };
}

export type Marker = 'shade' | 'dot' | 'star';

/** A marker that has the same position, one of `positions`, in every cell. */
export function createStaticMarkerRule(trait: Marker, positions: number[]): Rule {
  const rule = steady({ trait, values: positions });
  const slip = () => blame('movedStaticMarker', TRAIT_LETTERS[trait]);
  return { ...rule, fit: (...parameters) => ({ ...rule.fit(...parameters), slip }) };
}

/** A marker goes round a track whose places are numbered clockwise from 1. */
export function moving(trait: Marker, places: number, pace: Pace): Rule {
  return {
    trait,
    load: 2 + (pace.by ?? 1) + paceLoad(pace),
    offer(dice) {
      // Neighbouring places first, so that a rough idea of where it lands is not enough.
      const [middle, side] = [dice.between(1, places), dice.pick([1, -1])];
      return [0, 1, -1, 2, -2]
        .slice(0, places)
        .map((away) => wrapped(middle + side * away, places) + 1);
    },
    fit(answer, _offered, dice, board) {
      const path = circling(answer - 1, places, upTo(places).slice(1), pace, dice, board);
      const label = (stride: number) => (stride > 0 ? `+${stride}` : `−${-stride}`);
      return {
        values: path.positions.map((line) => line.map((position) => position + 1)),
        tell: () => say(pace.quickening ? 'movesMore' : 'moves', TRAIT_LETTERS[trait], path.step),
        marks: eachStep(board, (from, to, place) =>
          highlight.hop(from, to, label(path.stride(place)))
        ),
        slip: (chosen) => (chosen - 1 === path.backward ? blame('wrongWay') : undefined),
      };
    },
  };
}
