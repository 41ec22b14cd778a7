import type { Difficulty } from '@/services/bank/vocabulary';
import { NO_TRAITS, type Figure, type FigureKind } from '@/services/figures/nonverbal/figure';
import type { Dice } from '@/services/random';
import type { Draft } from '../../engine/types';
import { fittingOptions } from '../checks/solver';
import { boardOf } from './layouts';
import { lessonFor } from './lesson';
import { spreadOptions } from './options';
import { slipFor } from './slips';
import { imageOf, stemAround, type Offer, type Stem } from './stem';
import type { Board, Layout, Rule } from './types';

/** A puzzle with its twist and its kind of gap settled. */
export interface Variant {
  kind: FigureKind;
  layout: Layout;
  gaps: number[];
  rules: Rule[];
  difficulty: Difficulty;
}

const TRIES_FOR_A_KEY = 12;

/** Options vary in every trait that has a rule, and in further traits only to make up the number. */
function optionsFrom(kind: FigureKind, offers: Offer[], count: number, dice: Dice): Figure[] {
  const open = offers.filter(({ values }) => values.length > 1);
  const ruled = open.filter(({ rule }) => rule.load > 0).length;
  for (let traits = ruled; traits <= Math.min(open.length, 3); traits++) {
    const sizes = open.slice(0, traits).map(({ values }) => values.length);
    const options = spreadOptions(sizes, count, dice)?.map((picks) => {
      const figure = { ...NO_TRAITS, kind };
      for (const offer of offers) {
        figure[offer.rule.trait] = offer.values[picks[open.indexOf(offer)] ?? 0]!;
      }
      return figure;
    });
    if (options) return options;
  }
  throw new Error(
    `${offers.map(({ rule }) => rule.trait).join(', ')} cannot make ${count} options`
  );
}

const markersCollide = ({ dot, star }: Figure) => dot > 0 && dot === star;

function fairStem(key: Figure, images: string[], offers: Offer[], board: Board, dice: Dice) {
  for (let tries = 0; tries < TRIES_FOR_A_KEY; tries++) {
    const stem = stemAround(key, offers, board, dice);
    if (stem.figures.some(markersCollide)) continue;
    if (fittingOptions(stem.image, images).join() === imageOf(key)) return stem;
  }
  return null;
}

/**
 * Makes the options, then a fair stem for every one of them, and only then draws the key. A set in
 * which any option could not be the key is dropped whole, so rejection cannot favour an option.
 */
export function draftVariant(variant: Variant, optionCount: number, dice: Dice): Draft | null {
  const board = boardOf(variant.layout, dice.pick(variant.gaps), dice.pick([1, -1]));
  const offers = variant.rules.map((rule) => ({ rule, values: rule.offer(dice, board) }));
  // A rule that allows only one value in this gap would not be tested at all.
  if (offers.some(({ rule, values }) => rule.load > 0 && values.length < 2)) return null;
  const options = optionsFrom(variant.kind, offers, optionCount, dice);
  if (options.some(markersCollide)) return null;

  const images = options.map(imageOf);
  const stems: Stem[] = [];
  for (const option of options) {
    const stem = fairStem(option, images, offers, board, dice);
    if (!stem) return null;
    stems.push(stem);
  }

  const keyAt = dice.between(0, options.length - 1);
  const stem = stems[keyAt]!;
  return {
    difficulty: variant.difficulty,
    stem: stem.image,
    key: images[keyAt]!,
    wrong: options
      .filter((_, at) => at !== keyAt)
      .map((option) => ({ image: imageOf(option), slip: slipFor(option, stem) })),
    ...lessonFor(stem, options),
  };
}
