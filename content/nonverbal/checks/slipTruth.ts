import { TRAITS, traitOfLetter, type Trait } from '@/services/figures/nonverbal/figure';
import { slotsOf } from '@/services/figures/nonverbal/kits';
import type { slips } from '@/services/wording/nonverbal/slips';
import { readPhrase } from '@/services/wording/phrase';
import {
  carries,
  FLIPS,
  linesJoin,
  MARKER_TRAITS,
  sceneOf,
  see,
  TURNS,
  type Scene,
  type Sight,
} from './sight';

interface Choice {
  chosen: Sight;
  key: Sight;
  scene: Scene;
  /** The boxes left of and above the gap, and all the boxes that touch it. */
  before: Sight[];
  beside: Sight[];
}

type Claim = (choice: Choice, ...values: string[]) => boolean;

const partCount = (parts: number) => parts.toString(2).replace(/0/g, '').length;
const extraParts = ({ chosen, key }: Choice) => partCount(chosen.parts & ~key.parts);
const missingParts = ({ chosen, key }: Choice) => partCount(key.parts & ~chosen.parts);

const reaches = (motions: number[][], from: Sight, to: Sight) =>
  from.shape === to.shape && motions.some((motion) => carries(motion, from, to));

const differsIn =
  (...traits: Trait[]): Claim =>
  ({ chosen, key }, letter, has, wanted) => {
    const trait = traitOfLetter(letter);
    return (
      traits.includes(trait) &&
      has !== wanted &&
      chosen[trait] === Number(has) &&
      key[trait] === Number(wanted)
    );
  };

function goesOppositeWay({ chosen, key }: Choice, from: Sight): boolean {
  if (chosen.pose !== key.pose) {
    return TURNS.some((turn) => carries(turn, from, key) && carries(turn, chosen, from));
  }
  return MARKER_TRAITS.some(
    (marker) =>
      chosen[marker] !== key[marker] &&
      (chosen[marker] + key[marker] - 2 * from[marker]) % slotsOf(key.kit).length === 0
  );
}

const isMarkerMisplaced = ({ chosen, key }: Choice, trait: Trait) =>
  MARKER_TRAITS.includes(trait) && chosen[trait] !== key[trait];

/** True if every cell outside the gap has the key's value of `trait`. */
const isTraitConstant = ({ scene, key }: Choice, trait: Trait) =>
  scene.rows.every((cells, row) =>
    cells.every(
      (cell, column) => (row === scene.row && column === scene.column) || cell[trait] === key[trait]
    )
  );

const CLAIMS: Record<keyof typeof slips, Claim> = {
  copied: ({ chosen, beside }) => beside.some(({ image }) => image === chosen.image),
  halfRule: ({ chosen, key }, right, wrong) =>
    right !== wrong &&
    TRAITS.filter((trait) => chosen[trait] !== key[trait]).join() === traitOfLetter(wrong),
  wrongShape: differsIn('shape', 'block'),
  wrongPart: differsIn('inner', 'trim'),
  wrongLines: differsIn('across', 'down'),
  wrongFill: differsIn('fill'),
  wrongSize: differsIn('size'),
  wrongCount: differsIn('count'),
  wrongFacing: ({ chosen, key }) => chosen.pose !== key.pose || chosen.corner !== key.corner,
  wrongWay: (choice) => choice.before.some((from) => goesOppositeWay(choice, from)),
  flipped: ({ chosen, key, beside }) =>
    beside.some(
      (from) =>
        reaches(TURNS, from, key) && reaches(FLIPS, from, chosen) && !reaches(TURNS, from, chosen)
    ),
  notFlipped: ({ chosen, key, beside }) =>
    beside.some((from) => reaches(TURNS, from, chosen) && !reaches(TURNS, from, key)),
  wrongPlace: (choice, letter) =>
    isMarkerMisplaced(choice, traitOfLetter(letter)) &&
    !isTraitConstant(choice, traitOfLetter(letter)),
  movedStaticMarker: (choice, letter) =>
    isMarkerMisplaced(choice, traitOfLetter(letter)) &&
    isTraitConstant(choice, traitOfLetter(letter)),
  missingPart: (choice, count) =>
    missingParts(choice) === Number(count) && extraParts(choice) === 0,
  extraPart: (choice, count) => extraParts(choice) === Number(count) && missingParts(choice) === 0,
  mixedParts: (choice) => extraParts(choice) > 0 && missingParts(choice) > 0,
  notTaken: ({ chosen, key, before }) =>
    before.some(({ parts }) => (parts & key.parts) === 0 && (parts & chosen.parts) !== 0),
  brokenLine: ({ scene }) => !linesJoin(scene),
};

/** Whether a slip describes this option, judged from the figures alone. */
export function isTrueSlip(slip: string, stem: string, option: string, key: string): boolean {
  const scene = sceneOf(stem, option);
  const { rows, row, column } = scene;
  const at = (away: number) =>
    [rows[row]![column + away], rows[row + away]?.[column]].filter((sight) => sight !== undefined);
  const { key: name, values } = readPhrase(slip);
  const choice = {
    chosen: see(option),
    key: see(key),
    scene,
    before: at(-1),
    beside: [...at(-1), ...at(1)],
  };
  return CLAIMS[name as keyof typeof slips](choice, ...values);
}
