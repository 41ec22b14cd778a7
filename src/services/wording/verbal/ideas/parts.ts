import type { IdeaWords } from './types';

export const parts = {
  wheels: {
    en: ['[has|have] wheels', '[has|have] no wheels'],
    es: ['tiene[|n] ruedas', 'no tiene[|n] ruedas'],
  },
  wings: {
    en: ['[has|have] wings', '[has|have] no wings'],
    es: ['tiene[|n] alas', 'no tiene[|n] alas'],
  },
  fourLegs: {
    en: ['[has|have] four legs', '[has|have] two legs'],
    es: ['tiene[|n] cuatro patas', 'tiene[|n] dos patas'],
  },
  horns: {
    en: ['[has|have] horns or antlers', '[has|have] no horns'],
    es: ['tiene[|n] cuernos', 'no tiene[|n] cuernos'],
  },
  fins: {
    en: ['[has|have] fins', '[has|have] no fins'],
    es: ['tiene[|n] aletas', 'no tiene[|n] aletas'],
  },
  fur: {
    en: ['[has|have] fur', '[has|have] no fur'],
    es: ['tiene[|n] pelo', 'no tiene[|n] pelo'],
  },
  leafy: {
    en: ['[has|have] leaves', '[has|have] no leaves'],
    es: ['tiene[|n] hojas', 'no tiene[|n] hojas'],
  },
  handle: {
    en: ['[has|have] a handle', '[has|have] no handle'],
    es: ['tiene[|n] asa o mango', 'no tiene[|n] asa ni mango'],
  },
  screen: {
    en: ['[has|have] a screen', '[has|have] no screen'],
    es: ['tiene[|n] pantalla', 'no tiene[|n] pantalla'],
  },
  buttons: {
    en: ['[has|have] buttons to press', '[has|have] no buttons'],
    es: ['tiene[|n] botones o teclas', 'no tiene[|n] botones'],
  },
  tail: {
    en: ['[has|have] a tail', '[has|have] no tail'],
    es: ['tiene[|n] cola', 'no tiene[|n] cola'],
  },
  feathers: {
    en: ['[has|have] feathers', '[has|have] no feathers'],
    es: ['tiene[|n] plumas', 'no tiene[|n] plumas'],
  },
  pages: {
    en: ['[has|have] pages', '[has|have] no pages'],
    es: ['tiene[|n] páginas', 'no tiene[|n] páginas'],
  },
} satisfies IdeaWords;
