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
    es: ['avanza[|n] a ras del suelo', 'no avanza[|n] a ras del suelo'],
  },
  stings: {
    en: ['can sting or bite', 'cannot sting'],
    es: ['puede[|n] picar', 'no pica[|n]'],
  },
  slow: {
    en: ['move[s|] slowly', 'can move very fast'],
    es: ['se mueve[|n] despacio', 'puede[|n] ir muy rápido'],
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
  hunts: {
    en: ['hunt[s|] other animals', 'eat[s|] plants'],
    es: ['caza[|n] otros animales', 'come[|n] plantas'],
  },
  grazes: {
    en: ['eat[s|] plants', 'hunt[s|] other animals'],
    es: ['come[|n] plantas', 'caza[|n] otros animales'],
  },
  nocturnal: {
    en: ['come[s|] out at night', '[is|are] awake by day'],
    es: ['sale[|n] de noche', 'sale[|n] de día'],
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
