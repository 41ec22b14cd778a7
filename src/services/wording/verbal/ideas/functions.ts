import type { IdeaWords } from './types';

export const functions = {
  measures: {
    en: ['measure[s|] something', '[does|do] not measure anything'],
    es: ['sirve[|n] para medir', 'no sirve[|n] para medir'],
  },
  fastens: {
    en: ['hold[s|] things together', '[does|do] not hold things together'],
    es: ['sirve[|n] para unir o sujetar', 'no sirve[|n] para sujetar'],
  },
  protects: {
    en: ['protect[s|] part of the body', '[is|are] only for show'],
    es: ['protege[|n] una parte del cuerpo', 'solo adorna[|n]'],
  },
  ownLight: {
    en: ['make[s|] [its|their] own light', 'make[s|] no light of [its|their] own'],
    es: ['da[|n] luz propia', 'no da[|n] luz propia'],
  },
  holdsLiquid: {
    en: ['can hold water', 'cannot hold water'],
    es: ['puede[|n] contener agua', 'no puede[|n] contener agua'],
  },
  stores: {
    en: ['[is|are] for keeping things in', '[is|are] not for keeping things in'],
    es: ['sirve[|n] para guardar cosas', 'no sirve[|n] para guardar cosas'],
  },
  messages: {
    en: ['[carries|carry] messages between people', '[does|do] not carry messages'],
    es: ['sirve[|n] para comunicarse', 'no sirve[|n] para comunicarse'],
  },
  warns: {
    en: ['give[s|] people a signal or warning', '[does|do] not give a signal'],
    es: ['da[|n] una señal o un aviso', 'no da[|n] ningún aviso'],
  },
  sharpens: {
    en: ['cut[s|] or poke[s|] through things', '[does|do] not cut or poke'],
    es: ['corta[|n] o perfora[|n]', 'no corta[|n] ni perfora[|n]'],
  },
  cleans: {
    en: ['get[s|] things clean', '[does|do] not clean anything'],
    es: ['deja[|n] las cosas limpias', 'no limpia[|n] nada'],
  },
  movesPeople: {
    en: ['take[s|] people from place to place', 'stay[s|] in one place'],
    es: ['lleva[|n] personas de un lugar a otro', 'se queda[|n] en un solo lugar'],
  },
  informs: {
    en: ['tell[s|] you something you want to know', 'give[s|] no information'],
    es: ['te da[|n] información', 'no te da[|n] información'],
  },
  prize: {
    en: ['[is|are] worth a lot', 'cost[s|] very little'],
    es: ['vale[|n] mucho', 'cuesta[|n] muy poco'],
  },
  entertains: {
    en: ['[is|are] for having fun', '[is|are] for doing work'],
    es: ['sirve[|n] para divertirse', 'sirve[|n] para trabajar'],
  },
  swung: {
    en: ['[is|are] swung to hit something', '[is|are] not for hitting things'],
    es: ['sirve[|n] para golpear algo', 'no sirve[|n] para golpear'],
  },
  ties: {
    en: ['can be tied in a knot', 'cannot be tied in a knot'],
    es: ['se puede[|n] anudar', 'no se puede[|n] anudar'],
  },
} satisfies IdeaWords;
