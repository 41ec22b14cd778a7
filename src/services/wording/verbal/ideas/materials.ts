import type { IdeaWords } from './types';

export const materials = {
  metal: {
    en: ['[is|are] made of metal', '[is|are] not made of metal'],
    es: ['[es|son] de metal', 'no [es|son] de metal'],
  },
  paper: {
    en: ['[is|are] made of paper', '[is|are] not made of paper'],
    es: ['[es|son] de papel', 'no [es|son] de papel'],
  },
  cloth: {
    en: ['[is|are] made of cloth', '[is|are] not made of cloth'],
    es: ['[es|son] de tela', 'no [es|son] de tela'],
  },
  glass: {
    en: ['[is|are] made with glass', '[has|have] no glass'],
    es: ['tiene[|n] vidrio', 'no tiene[|n] vidrio'],
  },
  flour: {
    en: ['[is|are] made from dough or batter', '[is|are] not made from dough'],
    es: ['se hace[|n] con masa', 'no se hace[|n] con masa'],
  },
  water: {
    en: ['[is|are] water, either liquid or frozen', '[is|are] not a form of water'],
    es: ['[es|son] agua líquida o congelada', 'no [es|son] una forma del agua'],
  },
} satisfies IdeaWords;
