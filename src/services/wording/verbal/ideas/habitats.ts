import type { IdeaWords } from './types';

export const habitats = {
  inWater: {
    en: ['live[s|] in water', 'live[s|] on land'],
    es: ['vive[|n] en el agua', 'vive[|n] en la tierra'],
  },
  onLand: {
    en: ['live[s|] on land', 'live[s|] in water'],
    es: ['vive[|n] en la tierra', 'vive[|n] en el agua'],
  },
  forest: {
    en: ['live[s|] in the woods', '[does|do] not live in the woods'],
    es: ['vive[|n] en el bosque', 'no vive[|n] en el bosque'],
  },
  savanna: {
    en: ['live[s|] wild in Africa', '[does|do] not live wild in Africa'],
    es: ['vive[|n] en la sabana de África', 'no vive[|n] en la sabana'],
  },
  jungle: {
    en: ['live[s|] in the jungle', '[does|do] not live in the jungle'],
    es: ['vive[|n] en la selva', 'no vive[|n] en la selva'],
  },
  treetops: {
    en: ['spend[s|] time up in trees', 'stay[s|] on the ground'],
    es: ['pasa[|n] mucho tiempo en los árboles', 'se queda[|n] en el suelo'],
  },
  wild: {
    en: ['[is a wild animal|are wild animals]', '[is|are] raised by people'],
    es: [
      '[es un animal salvaje|son animales salvajes]',
      '[es un animal doméstico|son animales domésticos]',
    ],
  },
} satisfies IdeaWords;
