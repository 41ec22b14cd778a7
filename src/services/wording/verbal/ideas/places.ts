import type { IdeaWords } from './types';

export const places = {
  farm: {
    en: ['live[s|] on a farm', '[does|do] not live on a farm'],
    es: ['vive[|n] en la granja', 'no vive[|n] en la granja'],
  },
  sea: {
    en: ['live[s|] in the sea', 'live[s|] on land'],
    es: ['vive[|n] en el mar', 'vive[|n] en la tierra'],
  },
  sky: {
    en: ['[is|are] up in the sky', '[is|are] down on the ground'],
    es: ['se ve[|n] en el cielo', 'está[|n] en el suelo'],
  },
  kitchen: {
    en: ['belong[s|] in the kitchen', '[does|do] not belong in the kitchen'],
    es: ['se usa[|n] en la cocina', 'no se usa[|n] en la cocina'],
  },
  bathroom: {
    en: ['belong[s|] in the bathroom', '[does|do] not belong in the bathroom'],
    es: ['se usa[|n] en el baño', 'no se usa[|n] en el baño'],
  },
  classroom: {
    en: [
      '[is a school supply|are school supplies]',
      '[is not a school supply|are not school supplies]',
    ],
    es: [
      '[es un útil escolar|son útiles escolares]',
      'no [es un útil escolar|son útiles escolares]',
    ],
  },
  beach: {
    en: ['[is|are] good for a hot day', '[is|are] for cold days'],
    es: ['se usa[|n] cuando hace calor', 'se usa[|n] cuando hace frío'],
  },
  party: {
    en: ['belong[s|] at a birthday party', '[is|are] not for a party'],
    es: ['[es|son] para una fiesta', 'no [es|son] para una fiesta'],
  },
  road: {
    en: ['[goes|go] on the road', '[does|do] not go on the road'],
    es: ['va[|n] por la calle', 'no va[|n] por la calle'],
  },
  garden: {
    en: ['can be found in a garden', 'live[s|] in the sea'],
    es: ['se encuentra[|n] en el jardín', 'vive[|n] en el mar'],
  },
  indoors: {
    en: ['belong[s|] inside a home', 'belong[s|] outside'],
    es: ['está[|n] dentro de la casa', 'está[|n] al aire libre'],
  },
  winter: {
    en: ['[is|are] for winter', '[is|are] for summer'],
    es: ['se usa[|n] en invierno', 'se usa[|n] en verano'],
  },
  fair: {
    en: ['[is|are] for fun at a fair or park', '[is|are] not at a fair or park'],
    es: [
      '[es|son] para divertirse en la feria o el parque',
      'no [es|son] de la feria ni del parque',
    ],
  },
  clinic: {
    en: ['help[s|] when someone is sick or hurt', '[is|are] not for helping sick people'],
    es: [
      'sirve[|n] para atender a personas enfermas o heridas',
      'no sirve[|n] para atender a los enfermos',
    ],
  },
  desk: {
    en: ['belong[s|] on a desk', '[does|do] not belong on a desk'],
    es: ['se usa[|n] en un escritorio', 'no se usa[|n] en un escritorio'],
  },
  bakery: {
    en: ['come[s|] from a bakery', '[does|do] not come from a bakery'],
    es: ['se compra[|n] en la panadería', 'no se compra[|n] en la panadería'],
  },
  workshop: {
    en: ['belong[s|] in a workshop', '[does|do] not belong in a workshop'],
    es: ['se usa[|n] en un taller', 'no se usa[|n] en un taller'],
  },
} satisfies IdeaWords;
