import type { Language } from '@/i18n/language';
import { picturesIn } from '../../figures/verbal/items';
import { nounOf } from '../../figures/verbal/nouns';
import { capitalised, listOf } from '../grammar';
import type { SlipWording, Template } from '../types';
import { about, agreeing, factOf, having, lacking, linkOf } from './clauses';
import { skills, type VerbalSkill } from './skills';

const the = (picture: string, language: Language) => nounOf(picture, language).definite;

const listed = (pictures: string, form: 'bare' | 'definite', language: Language) =>
  listOf(
    pictures.split(' ').map((picture) => nounOf(picture, language)[form]),
    language
  );

const allHaving = (ideas: string[], language: Language) => agreeing(having(ideas, language), true);

export const sentences = {
  hint: {
    en: (skill) => skills[skill as VerbalSkill].hint.en,
    es: (skill) => skills[skill as VerbalSkill].hint.es,
  },
  look: {
    en: () => 'Look at them all. How are four of them alike?',
    es: () => 'Mira todos los dibujos. ¿En qué se parecen cuatro?',
  },
  four: {
    en: (members, ...ideas) => `The ${listed(members, 'bare', 'en')} ${allHaving(ideas, 'en')}.`,
    es: (members, ...ideas) =>
      `${capitalised(listed(members, 'definite', 'es'))} ${allHaving(ideas, 'es')}.`,
  },
  these: {
    en: (...ideas) => `These four ${allHaving(ideas, 'en')}.`,
    es: (...ideas) => `Hay cuatro que ${allHaving(ideas, 'es')}.`,
  },
  odd: {
    en: (odd, idea) => about(odd, lacking(idea, 'en'), 'en'),
    es: (odd, idea) => about(odd, lacking(idea, 'es'), 'es'),
  },
  lure: {
    en: (odd, idea, twin) =>
      about(odd, `may look like ${the(twin, 'en')}, but ${lacking(idea, 'en')}`, 'en'),
    es: (odd, idea, twin) =>
      about(odd, `se parece[|n] a ${the(twin, 'es')}, pero ${lacking(idea, 'es')}`, 'es'),
  },
  half: {
    en: (odd, kept, idea) =>
      about(odd, `${having([kept], 'en')}, but ${lacking(idea, 'en')}`, 'en'),
    es: (odd, kept, idea) =>
      about(odd, `${having([kept], 'es')}, pero ${lacking(idea, 'es')}`, 'es'),
  },
  lookAtPairs: {
    en: () => 'Look at how the two pictures in each pair go together.',
    es: () => 'Mira qué une a los dos dibujos de cada pareja.',
  },
  example: {
    en: (pair, relation) => `${capitalised(factOf(pair, relation, 'en'))}.`,
    es: (pair, relation) => `${capitalised(factOf(pair, relation, 'es'))}.`,
  },
  link: {
    en: (relation) => `Four pairs ${linkOf(relation, 'en')}.`,
    es: (relation) => `Cuatro parejas ${linkOf(relation, 'es')}.`,
  },
  otherLink: {
    en: (pair, relation) => `One is different: ${factOf(pair, relation, 'en')}.`,
    es: (pair, relation) => `Una es distinta: ${factOf(pair, relation, 'es')}.`,
  },
  backward: {
    en: (pair) => {
      const [first, second] = picturesIn(pair).map((picture) => the(picture, 'en'));
      return `One is backward: it goes from ${first} to ${second}.`;
    },
    es: (pair) => {
      const [first, second] = picturesIn(pair).map((picture) => the(picture, 'es'));
      return agreeing(`Una está al revés: va de ${first} a ${second}.`, false);
    },
  },
} satisfies Record<string, Template>;

export const slips = {
  fits: {
    say: {
      en: (member, ...ideas) =>
        about(member, `[belongs, because it|belong, because they] ${having(ideas, 'en')}`, 'en'),
      es: (member, ...ideas) =>
        about(member, `sí va[|n] en el grupo, porque ${having(ideas, 'es')}`, 'es'),
    },
    habit: {
      en: 'Chooses a picture that shares the idea. Ask what four of them have in common first.',
      es: 'Elige un dibujo que sí comparte la idea. Pregúntale primero qué tienen en común cuatro.',
    },
    habitDetail: {
      en: (_member, ...ideas) => `The idea missed most often: “${sentences.these.en(...ideas)}”`,
      es: (_member, ...ideas) => `La idea que más se le escapa: “${sentences.these.es(...ideas)}”`,
    },
  },
  pairFits: {
    say: {
      en: (pair, relation) => `That pair belongs: ${factOf(pair, relation, 'en')}.`,
      es: (pair, relation) => `Esa pareja sí va en el grupo: ${factOf(pair, relation, 'es')}.`,
    },
    habit: {
      en: 'Chooses a pair that is linked like the rest. Try saying each pair as a sentence.',
      es: 'Elige una pareja que se relaciona como las demás. Pídele una oración con cada pareja.',
    },
    habitDetail: {
      en: (_pair, relation) => `The link missed most often: “${sentences.link.en(relation)}”`,
      es: (_pair, relation) => `La relación que más se le escapa: “${sentences.link.es(relation)}”`,
    },
  },
} satisfies Record<string, SlipWording>;
