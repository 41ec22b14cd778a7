import type { IdeaWords } from './types';

export const lures = {
  lens: {
    en: ['[has|have] a lens', '[has|have] no lens'],
    es: ['tiene[|n] lentes', 'no tiene[|n] lentes'],
  },
  engine: {
    en: ['[has|have] an engine', '[has|have] no engine'],
    es: ['tiene[|n] motor', 'no tiene[|n] motor'],
  },
} satisfies IdeaWords;
