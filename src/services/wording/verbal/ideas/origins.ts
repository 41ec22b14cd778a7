import type { IdeaWords } from './types';

export const origins = {
  fromAnimals: {
    en: ['come[s|] from animals', 'come[s|] from a plant'],
    es: ['viene[|n] de los animales', 'viene[|n] de una planta'],
  },
  fromPlants: {
    en: ['come[s|] from plants', 'come[s|] from an animal'],
    es: ['viene[|n] de las plantas', 'viene[|n] de un animal'],
  },
  onTrees: {
    en: ['grow[s|] on trees', '[does|do] not grow on trees'],
    es: ['crece[|n] en árboles', 'no crece[|n] en árboles'],
  },
  belowGround: {
    en: ['grow[s|] under the ground', 'grow[s|] above the ground'],
    es: ['crece[|n] bajo tierra', 'crece[|n] sobre la tierra'],
  },
  natural: {
    en: ['[is|are] found in nature', '[is|are] made by people'],
    es: ['[es|son] parte de la naturaleza', '[es|son] obra de las personas'],
  },
  fromTrees: {
    en: ['come[s|] from trees', '[does|do] not come from trees'],
    es: ['viene[|n] de los árboles', 'no viene[|n] de los árboles'],
  },
  hatches: {
    en: ['hatch[es|] from [an egg|eggs]', '[does|do] not hatch from an egg'],
    es: ['nace[|n] de un huevo', 'no nace[|n] de un huevo'],
  },
  fromSea: {
    en: ['come[s|] from the sea', '[is|are] found on land'],
    es: ['viene[|n] del mar', 'se encuentra[|n] en tierra firme'],
  },
  fromSeed: {
    en: ['grow[s|] from [a seed|seeds]', '[does|do] not grow from a seed'],
    es: ['nace[|n] de una semilla', 'no nace[|n] de una semilla'],
  },
  fromGrain: {
    en: ['come[s|] from grain', '[does|do] not come from grain'],
    es: ['viene[|n] de los cereales', 'no viene[|n] de los cereales'],
  },
  prepared: {
    en: ['[is|are] made in a kitchen', 'grow[s|] on a plant'],
    es: ['se prepara[|n] en la cocina', 'crece[|n] en una planta'],
  },
  picked: {
    en: ['grow[s|] on [a plant|plants]', '[is|are] made in a kitchen'],
    es: ['crece[|n] en una planta', 'se prepara[|n] en la cocina'],
  },
} satisfies IdeaWords;
