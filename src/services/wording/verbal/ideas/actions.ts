import type { IdeaWords } from './types';

export const actions = {
  flies: {
    en: ['can fly', 'cannot fly'],
    es: ['puede[|n] volar', 'no puede[|n] volar'],
  },
  takesOff: {
    en: ['[goes|go] up in the air', 'cannot go up in the air'],
    es: ['se eleva[|n] por el aire', 'no puede[|n] volar'],
  },
  swims: {
    en: ['[is a good swimmer|are good swimmers]', '[is|are] not built for swimming'],
    es: ['nada[|n] muy bien', 'no suele[|n] nadar'],
  },
  crawls: {
    en: ['crawl[s|] along the ground', '[does|do] not crawl'],
    es: ['se arrastra[|n] o camina[|n] casi tocando el suelo', 'no se arrastra[|n]'],
  },
  stings: {
    en: ['can sting or bite', 'cannot sting'],
    es: ['puede[|n] picar', 'no pica[|n]'],
  },
  rolls: {
    en: ['can roll', '[does|do] not roll'],
    es: ['puede[|n] rodar', 'no rueda[|n]'],
  },
  rings: {
    en: ['can ring', '[does|do] not ring'],
    es: ['suena[|n] para avisar', 'no suena[|n]'],
  },
  grows: {
    en: ['grow[s|]', '[does|do] not grow'],
    es: ['crece[|n]', 'no crece[|n]'],
  },
  grazes: {
    en: ['eat[s|] plants', 'hunt[s|] other animals'],
    es: ['come[|n] plantas', 'caza[|n] otros animales'],
  },
  carriesLoads: {
    en: ['can carry people or loads', '[is|are] too small to carry loads'],
    es: ['puede[|n] llevar personas o carga', 'no puede[|n] llevar carga'],
  },
  climbs: {
    en: ['[is a good climber|are good climbers]', 'cannot climb trees'],
    es: ['trepa[|n] muy bien', 'no trepa[|n] a los árboles'],
  },
} satisfies IdeaWords;
