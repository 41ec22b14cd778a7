import {
  TRAIT_LETTERS,
  TRAITS,
  type Figure,
  type Trait,
} from '@/services/figures/nonverbal/figure';
import { slotsOf, switchedOn } from '@/services/figures/nonverbal/kits';
import { besideGap } from './layouts';
import { blame } from './phrases';
import { subjectOf, type Stem } from './stem';

function partsSlip(chosen: Figure, key: Figure): string {
  const countOf = (parts: number) => switchedOn(slotsOf(key.kit), { parts }).length;
  const extra = countOf(chosen.parts & ~key.parts);
  const missing = countOf(key.parts & ~chosen.parts);
  if (extra && missing) return blame('mixedParts');
  return blame(extra ? 'extraPart' : 'missingPart', extra + missing, chosen.kit, chosen.shape);
}

function traitSlip(trait: Trait, chosen: Figure, key: Figure): string {
  const contrast = [TRAIT_LETTERS[trait], chosen[trait], key[trait]];
  const several = Math.max(chosen.count, key.count) > 1 || chosen.kind === 'parts';
  switch (trait) {
    case 'fill':
    case 'size':
      return blame(
        trait === 'fill' ? 'wrongFill' : 'wrongSize',
        ...contrast,
        subjectOf([chosen, key])
      );
    case 'count':
      return blame('wrongCount', ...contrast);
    case 'inner':
    case 'trim':
      return blame('wrongPart', ...contrast);
    case 'across':
    case 'down':
      return blame('wrongLines', ...contrast, '+');
    case 'pose':
    case 'corner':
      return blame('wrongFacing');
    case 'shade':
    case 'dot':
    case 'star':
      return blame('wrongPlace', TRAIT_LETTERS[trait]);
    case 'pipes':
    case 'spot':
      return blame('brokenLine');
    case 'parts':
      return partsSlip(chosen, key);
    default:
      return blame('wrongShape', ...contrast, ...(several ? ['+'] : []));
  }
}

/** The most telling name for the mistake of choosing this option. */
export function slipFor(chosen: Figure, { board, figures, strands }: Stem): string {
  const key = figures[board.gap]!;
  const [missed, ...alsoMissed] = strands.filter(({ trait }) => chosen[trait] !== key[trait]);
  const { trait, load, slip } = missed!;
  const isCopy = (cell: number) => TRAITS.every((each) => figures[cell]![each] === chosen[each]);
  if (board.stem === 'grid' && besideGap(board).some(isCopy)) return blame('copied');
  // How one shape is turned or filled says little if it is not even the right shape.
  const outline = alsoMissed.find((other) => other.trait === 'shape' || other.trait === 'block');
  if (outline) return traitSlip(outline.trait, chosen, key);

  const followed = strands.find((other) => other.load > 0 && other.trait !== trait);
  if (followed && load > 0 && alsoMissed.length === 0 && trait !== 'parts') {
    return blame('halfRule', TRAIT_LETTERS[followed.trait], TRAIT_LETTERS[trait]);
  }
  return slip?.(chosen[trait]) ?? traitSlip(trait, chosen, key);
}
