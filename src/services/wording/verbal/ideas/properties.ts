import type { IdeaWords } from './types';

export const properties = {
  melts: {
    en: ['melt[s|] when warmed', '[does|do] not melt'],
    es: ['se derrite[|n] con el calor', 'no se derrite[|n]'],
  },
  usedUp: {
    en: ['get[s|] used up', 'can be used again and again'],
    es: ['se gasta[|n] hasta acabarse', 'no se acaba[|n] con el uso'],
  },
  airFilled: {
    en: ['[is|are] filled with air', '[is|are] not filled with air'],
    es: ['tiene[|n] aire por dentro', 'no tiene[|n] aire por dentro'],
  },
  muscle: {
    en: ['move[s|] by muscle power', '[has|have] an engine'],
    es: ['se mueve[|n] con la fuerza del cuerpo', 'tiene[|n] motor'],
  },
  electric: {
    en: ['need[s|] electricity', '[does|do] not use electricity'],
    es: ['necesita[|n] electricidad', 'no usa[|n] electricidad'],
  },
  seeThrough: {
    en: ['[is|are] see-through', '[is|are] not see-through'],
    es: ['[es transparente|son transparentes]', 'no [es transparente|son transparentes]'],
  },
  pointed: {
    en: ['[has|have] a sharp point', '[has|have] no sharp point'],
    es: ['tiene[|n] puntas afiladas', 'no tiene[|n] puntas afiladas'],
  },
  hot: {
    en: ['give[s|] off heat', '[does|do] not give off heat'],
    es: ['desprende[|n] calor', 'no desprende[|n] calor'],
  },
  cold: {
    en: ['[is|are] freezing cold', '[is|are] not frozen'],
    es: ['[es algo helado|son cosas heladas]', 'no [es algo helado|son cosas heladas]'],
  },
  soft: {
    en: ['[is|are] soft', '[is|are] hard'],
    es: ['[es suave|son suaves]', '[es|son] de un material duro'],
  },
  alive: {
    en: ['[is a living thing|are living things]', '[is|are] not alive'],
    es: ['[es un ser vivo|son seres vivos]', 'no tiene[|n] vida'],
  },
  opens: {
    en: ['can open and close', '[does|do] not open or close'],
    es: ['se puede[|n] abrir y cerrar', 'no se abre[|n] ni se cierra[|n]'],
  },
  twos: {
    en: ['come[s|] in pairs', '[does|do] not come in pairs'],
    es: ['viene[|n] en pares', 'no viene[|n] en pares'],
  },
  bodyTwos: {
    en: ['come[s|] in twos on your body', '[does|do] not come in twos'],
    es: ['viene[|n] en pares en tu cuerpo', 'no viene[|n] en pares'],
  },
  spins: {
    en: ['work[s|] by turning around', '[does|do] not turn around'],
    es: ['funciona[|n] dando vueltas', 'no da[|n] vueltas'],
  },
  sinks: {
    en: ['sink[s|] in water', 'float[s|]'],
    es: ['se hunde[|n] en el agua', 'flota[|n]'],
  },
  fragile: {
    en: ['can shatter if dropped', 'will not shatter'],
    es: ['se puede[|n] quebrar al caer', 'no se quiebra[|n] al caer'],
  },
  absorbs: {
    en: ['soak[s|] up water', '[does|do] not soak up water'],
    es: ['absorbe[|n] el agua', 'no absorbe[|n] el agua'],
  },
  fuel: {
    en: ['burn[s|] fuel to move', 'use[s|] no fuel'],
    es: ['usa[|n] combustible', 'no usa[|n] combustible'],
  },
  sphere: {
    en: ['[is|are] round like a ball', '[is|are] not shaped like a ball'],
    es: ['tiene[|n] forma de esfera', 'no tiene[|n] forma de esfera'],
  },
  magnetic: {
    en: ['stick[s|] to a magnet', '[does|do] not stick to a magnet'],
    es: ['se pega[|n] a un imán', 'no se pega[|n] a un imán'],
  },
  shiny: {
    en: ['[is|are] shiny', '[is|are] not shiny'],
    es: ['brilla[|n] con la luz', 'no brilla[|n]'],
  },
  rectangle: {
    en: ['[is|are] shaped like a rectangle', '[is|are] not shaped like a rectangle'],
    es: ['tiene[|n] forma de rectángulo', 'no tiene[|n] forma de rectángulo'],
  },
  cylinder: {
    en: ['[is|are] shaped like a cylinder', '[is|are] not shaped like a cylinder'],
    es: ['tiene[|n] forma de cilindro', 'no tiene[|n] forma de cilindro'],
  },
} satisfies IdeaWords;
