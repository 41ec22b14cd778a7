import type { IdeaWords } from './types';

export const uses = {
  forEating: {
    en: ['[is|are] used at mealtime', '[is|are] not used at mealtime'],
    es: ['se usa[|n] a la hora de comer', 'no se usa[|n] a la hora de comer'],
  },
  forDrawing: {
    en: ['[is|are] for drawing', '[is|are] not for drawing'],
    es: ['sirve[|n] para dibujar', 'no sirve[|n] para dibujar'],
  },
  forCleaning: {
    en: ['[is|are] for cleaning', '[is|are] not for cleaning'],
    es: ['sirve[|n] para limpiar', 'no sirve[|n] para limpiar'],
  },
  forRiding: {
    en: ['[is|are] for riding', '[is|are] not for riding'],
    es: ['sirve[|n] para ir de un lugar a otro', 'no sirve[|n] para ir a ningún lugar'],
  },
  forWarmth: {
    en: ['keep[s|] you warm', '[does|do] not keep you warm'],
    es: ['sirve[|n] para abrigarse', 'no sirve[|n] para abrigarse'],
  },
  forLight: {
    en: ['give[s|] light', '[does|do] not give light'],
    es: ['da[|n] luz', 'no da[|n] luz'],
  },
  forTime: {
    en: ['measure[s|] time', '[does|do] not measure time'],
    es: ['mide[|n] el tiempo', 'no mide[|n] el tiempo'],
  },
  forReading: {
    en: ['[is|are] for reading', '[is|are] not for reading'],
    es: ['[es|son] para leer', 'no [es|son] para leer'],
  },
  forCarrying: {
    en: ['[is|are] for carrying things', '[is|are] not for carrying things'],
    es: ['sirve[|n] para cargar cosas', 'no sirve[|n] para cargar cosas'],
  },
  forCutting: {
    en: ['[is|are] for cutting', '[is|are] not for cutting'],
    es: ['sirve[|n] para cortar', 'no sirve[|n] para cortar'],
  },
  forSound: {
    en: ['make[s|] sound', '[is|are] not for making sound'],
    es: ['produce[|n] sonido', 'no sirve[|n] para producir sonido'],
  },
  forWearing: {
    en: ['[is|are] for wearing', '[is|are] not for wearing'],
    es: ['sirve[|n] para vestirse', 'no sirve[|n] para vestirse'],
  },
  forWashing: {
    en: ['help[s|] you get clean', '[does|do] not help you get clean'],
    es: ['sirve[|n] para asearse', 'no sirve[|n] para asearse'],
  },
  forSports: {
    en: ['[is|are] for playing sports', '[is|are] not for sports'],
    es: ['sirve[|n] para hacer deporte', 'no sirve[|n] para hacer deporte'],
  },
  forPouring: {
    en: ['can hold a drink', 'cannot hold a drink'],
    es: ['puede[|n] contener una bebida', 'no puede[|n] contener una bebida'],
  },
  forSeeing: {
    en: ['[is|are] for looking through', '[is|are] not for looking through'],
    es: ['tiene[|n] lentes para mirar', 'no tiene[|n] lentes'],
  },
  forSewing: {
    en: ['[is|are] for sewing or knitting', '[is|are] not for sewing'],
    es: ['sirve[|n] para coser o tejer', 'no sirve[|n] para coser'],
  },
  forPaying: {
    en: ['[is|are] for paying', '[is|are] not for paying'],
    es: ['sirve[|n] para pagar', 'no sirve[|n] para pagar'],
  },
  forTalking: {
    en: ['[carries|carry] your voice to other people', '[does|do] not carry your voice'],
    es: ['lleva[|n] tu voz a otras personas', 'no lleva[|n] tu voz a nadie'],
  },
  forPlaying: {
    en: ['[is|are] for playing', '[is|are] not for playing'],
    es: ['sirve[|n] para jugar', 'no sirve[|n] para jugar'],
  },
} satisfies IdeaWords;
