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
    en: ['need[s|] electricity', 'work[s|] without electricity'],
    es: ['necesita[|n] electricidad', 'funciona[|n] sin electricidad'],
  },
  unplugged: {
    en: ['work[s|] without electricity', 'need[s|] electricity'],
    es: ['funciona[|n] sin electricidad', 'necesita[|n] electricidad'],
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
    es: ['da[|n] calor', 'no da[|n] calor'],
  },
  cold: {
    en: ['[is|are] freezing cold', '[is|are] not frozen'],
    es: ['[es algo helado|son cosas heladas]', 'no [es algo helado|son cosas heladas]'],
  },
  soft: {
    en: ['[is|are] soft', '[is|are] hard'],
    es: ['[es suave|son suaves]', '[es|son] de un material duro'],
  },
  hard: {
    en: ['[is|are] hard', '[is|are] soft'],
    es: ['[es|son] de un material duro', '[es suave|son suaves]'],
  },
  alive: {
    en: ['[is a living thing|are living things]', '[is|are] not alive'],
    es: ['[es un ser vivo|son seres vivos]', 'no tiene[|n] vida'],
  },
  opens: {
    en: ['can open and close', '[does|do] not open or close'],
    es: ['se abre[|n] y se cierra[|n]', 'no se abre[|n] ni se cierra[|n]'],
  },
  twos: {
    en: ['come[s|] in pairs', '[does|do] not come in pairs'],
    es: ['viene[|n] en pares', 'no viene[|n] en pares'],
  },
  bodyTwos: {
    en: ['come[s|] in twos on your body', '[does|do] not: you have just one'],
    es: ['viene[|n] en pares en tu cuerpo', 'no tiene[|n] par'],
  },
  spins: {
    en: ['work[s|] by turning around', '[does|do] not turn around'],
    es: ['funciona[|n] dando vueltas', 'no da[|n] vueltas'],
  },
  floats: {
    en: ['float[s|] on water', 'sink[s|]'],
    es: ['flota[|n] en el agua', 'se hunde[|n]'],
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
  bends: {
    en: ['bend[s|] easily', '[is|are] stiff'],
    es: ['se dobla[|n] con facilidad', 'no se dobla[|n]'],
  },
  fuel: {
    en: ['burn[s|] fuel to move', 'use[s|] no fuel'],
    es: ['usa[|n] combustible', 'no usa[|n] combustible'],
  },
  sphere: {
    en: ['[is|are] round like a ball', '[is|are] not shaped like a ball'],
    es: ['tiene[|n] forma de esfera', 'no tiene[|n] forma de esfera'],
  },
  hole: {
    en: ['[has|have] a hole right through', '[has|have] no hole'],
    es: ['tiene[|n] un agujero de lado a lado', 'no tiene[|n] agujero'],
  },
  folds: {
    en: ['can be folded up', 'cannot be folded'],
    es: ['se puede[|n] plegar', 'no se puede[|n] plegar'],
  },
  burns: {
    en: ['can burn', '[does|do] not burn'],
    es: ['puede[|n] arder', 'no arde[|n]'],
  },
  hollow: {
    en: ['[is|are] hollow', '[is|are] solid all through'],
    es: ['tiene[|n] un hueco por dentro', 'no tiene[|n] un hueco por dentro'],
  },
  staysPut: {
    en: ['stay[s|] in one place', 'move[s|] from place to place'],
    es: ['se queda[|n] siempre en su lugar', 'va[|n] de un lugar a otro'],
  },
} satisfies IdeaWords;
