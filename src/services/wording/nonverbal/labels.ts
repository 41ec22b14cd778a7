import type { Language } from '@/i18n/language';
import { entryFor, readFigure, type FigureKind, type Traits } from '../../figures/nonverbal/figure';
import { MIRRORED } from '../../figures/nonverbal/geometry';
import { KITS, slotsOf, switchedOn } from '../../figures/nonverbal/kits';
import { outlineOf } from '../../figures/nonverbal/outlines';
import { readPipes, readSpot } from '../../figures/nonverbal/panelTiles';
import { listOf } from '../grammar';
import {
  BADGE_NOUNS,
  headingName,
  pieceNoun,
  placeName,
  qualityName,
  shapeNoun,
  sideName,
  TOPICS,
  valueNoun,
} from './names';
import {
  agreeing,
  counted,
  definitePlural,
  indefinite,
  pointedAt,
  qualified,
  type Noun,
} from './nouns';

type Labeller = (traits: Traits, language: Language) => string;

const WORDS = {
  with: { en: 'with', es: 'con' },
  inside: { en: 'inside', es: 'adentro' },
  pointing: { en: 'pointing', es: 'apuntando' },
  facing: { en: 'facing', es: 'mirando' },
  upsideDown: { en: 'upside down', es: 'de cabeza' },
  around: { en: 'around', es: 'alrededor de' },
  across: { en: 'going across', es: 'de lado a lado' },
  down: { en: 'going down', es: 'de arriba abajo' },
};

const GAUGES = [
  { en: 'thick', es: 'grueso' },
  { en: 'thin', es: 'delgado' },
];

const located = (thing: string, places: string[], language: Language) =>
  `${thing} ${language === 'es' ? '' : 'at the '}${listOf(places, language)}`;

function described(thing: Noun, traits: Traits, language: Language): Noun {
  // English reads "big striped star", and Spanish "estrella grande rayada".
  const nearestFirst =
    language === 'es' ? (['size', 'fill'] as const) : (['fill', 'size'] as const);
  return nearestFirst
    .filter((trait) => traits[trait])
    .reduce((noun, trait) => qualified(noun, qualityName(trait, traits[trait])), thing);
}

function stance({ shape, pose }: Traits, language: Language): string {
  const toward = (eighths: number) => headingName(eighths, language).replace(/^a[rb]/, 'hacia $&');
  const { build } = outlineOf(shape);
  if (!build && !pose) return '';
  if (build !== 'lopsided') return ` ${WORDS.pointing[language]} ${toward(pose)}`;
  const facing = `${WORDS.facing[language]} ${toward(pose + (pose >= MIRRORED ? -2 : 2))}`;
  if (pose % 8 === 0) return ` ${facing}`;
  if (pose % 8 === 4) return ` ${WORDS.upsideDown[language]}, ${facing}`;
  const tipped = language === 'es' ? agreeing('inclinado', shapeNoun(shape)) : 'tipped to the';
  return ` ${tipped} ${sideName(pose, language)}, ${facing}`;
}

function extras({ inner, trim }: Traits, language: Language): string {
  const added = [
    ...(inner ? [`${indefinite(shapeNoun(inner), language)} ${WORDS.inside[language]}`] : []),
    ...(trim ? [indefinite(valueNoun('trim', trim), language)] : []),
  ];
  return added.length > 0 ? ` ${WORDS.with[language]} ${listOf(added, language)}` : '';
}

const shape: Labeller = (traits, language) =>
  counted(traits.count, described(shapeNoun(traits.shape), traits, language), language) +
  stance(traits, language) +
  extras(traits, language);

function partsInBrief(traits: Traits, language: Language, determined = counted): string {
  const piece = described(pieceNoun(traits.kit, traits.shape), traits, language);
  const pieces = determined(switchedOn(slotsOf(traits.kit), traits).length, piece, language);
  if (!traits.inner) return pieces;
  return `${pieces} ${WORDS.around[language]} ${indefinite(shapeNoun(traits.inner), language)}`;
}

const isBadge = ({ kit }: Traits) => entryFor(KITS, kit) === 'badge';

const parts: Labeller = (traits, language) => {
  if (isBadge(traits)) {
    const names = switchedOn(BADGE_NOUNS, traits).map((part) => indefinite(part, language));
    return listOf(names, language);
  }
  const slots = switchedOn(slotsOf(traits.kit), traits);
  const places = slots.map(({ centre }) => placeName(centre, language));
  return `${partsInBrief(traits, language)}: ${listOf(places, language)}`;
};

const track: Labeller = (traits, language) => {
  const markers = (['shade', 'dot', 'star'] as const).filter((marker) => traits[marker]);
  const whereabouts = markers.map((marker) => {
    const { centre } = entryFor(slotsOf(traits.kit), traits[marker]);
    return located(indefinite(TOPICS[marker], language), [placeName(centre, language)], language);
  });
  return listOf(whereabouts, language);
};

const weave: Labeller = (traits, language) => {
  const bands = (['across', 'down'] as const).filter((way) => traits[way]);
  const copies = traits.shape || bands.length > 1 ? 1 : 2;
  const lines = bands.map(
    (way) => `${counted(copies, valueNoun(way, traits[way]), language)} ${WORDS[way][language]}`
  );
  return listOf([...(traits.shape ? [shape(traits, language)] : []), ...lines], language);
};

const quilt: Labeller = ({ block, corner }, language) =>
  located(
    indefinite(valueNoun('block', block), language),
    [sideName(2 * corner - 1, language)],
    language
  );

const pipes: Labeller = (traits, language) => {
  const gauges = readPipes(traits.pipes);
  const kinds = GAUGES.flatMap((quality, at) => {
    const sides = gauges.flatMap((gauge, side) =>
      gauge === at + 1 ? [sideName(2 * side, language)] : []
    );
    const pipe = gauges.includes(2) ? qualified(TOPICS.pipes, quality) : TOPICS.pipes;
    return sides.length > 0
      ? [located(counted(sides.length, pipe, language), sides, language)]
      : [];
  });
  return (
    kinds.join(language === 'es' ? ', y ' : ', and ') ||
    (language === 'es' ? 'sin tubos' : 'no pipes')
  );
};

const burst: Labeller = (traits, language) => {
  const whole = definitePlural(valueNoun('burst', traits.burst), language);
  const place = placeName(readSpot(traits.spot), language);
  return language === 'es'
    ? `la parte de ${whole} que va ${place}`
    : `the part of ${whole} at the ${place}`;
};

const LABELLERS: Record<FigureKind, Labeller> = { shape, parts, track, weave, quilt, pipes, burst };

export function labelFigure(image: string, language: Language): string {
  const figure = readFigure(image);
  return LABELLERS[figure.kind](figure, language);
}

/** As the label, but without a long list of places: a sentence has the picture beside it. */
export function mentionFigure(image: string, language: Language): string {
  const figure = readFigure(image);
  return figure.kind === 'parts'
    ? partsInBrief(figure, language, pointedAt)
    : labelFigure(image, language);
}
