import type { IdeaWords } from './types';

export const categories = {
  animal: {
    en: ['[is an animal|are animals]', '[is not an animal|are not animals]'],
    es: ['[es un animal|son animales]', 'no [es un animal|son animales]'],
  },
  fruit: {
    en: ['[is|are] fruit', '[is|are] food, but not fruit'],
    es: ['[es una fruta|son frutas]', 'se come[|n], pero no [es una fruta|son frutas]'],
  },
  vegetable: {
    en: ['[is a vegetable|are vegetables]', '[is|are] food, but not [a vegetable|vegetables]'],
    es: ['[es una verdura|son verduras]', 'se come[|n], pero no [es una verdura|son verduras]'],
  },
  clothes: {
    en: ['[is|are] clothing', '[is|are] not clothing'],
    es: ['[es|son] ropa', 'no [es|son] ropa'],
  },
  shoe: {
    en: ['[goes|go] on your feet', '[does|do] not go on your feet'],
    es: ['se usa[|n] en los pies', 'no se usa[|n] en los pies'],
  },
  hat: {
    en: ['[goes|go] on your head', '[does|do] not go on your head'],
    es: ['se usa[|n] en la cabeza', 'no se usa[|n] en la cabeza'],
  },
  vehicle: {
    en: ['[is a vehicle|are vehicles]', '[is not a vehicle|are not vehicles]'],
    es: ['[es un vehículo|son vehículos]', 'no [es un vehículo|son vehículos]'],
  },
  instrument: {
    en: ['[is a musical instrument|are musical instruments]', '[does|do] not make music'],
    es: [
      '[es un instrumento musical|son instrumentos musicales]',
      'no sirve[|n] para tocar música',
    ],
  },
  tool: {
    en: ['[is a tool|are tools]', '[is not a tool|are not tools]'],
    es: ['[es una herramienta|son herramientas]', 'no [es una herramienta|son herramientas]'],
  },
  toy: {
    en: ['[is a toy|are toys]', '[is not a toy|are not toys]'],
    es: ['[es un juguete|son juguetes]', 'no [es un juguete|son juguetes]'],
  },
  flower: {
    en: ['[is a flower|are flowers]', '[is not a flower|are not flowers]'],
    es: ['[es una flor|son flores]', 'no [es una flor|son flores]'],
  },
  plant: {
    en: ['[is a plant|are plants]', '[is not a plant|are not plants]'],
    es: ['[es una planta|son plantas]', 'no [es una planta|son plantas]'],
  },
  bird: {
    en: ['[is a bird|are birds]', '[is not a bird|are not birds]'],
    es: ['[es un ave|son aves]', 'no [es un ave|son aves]'],
  },
  bug: {
    en: ['[is a bug|are bugs]', '[is not a bug|are not bugs]'],
    es: ['[es un insecto|son insectos]', 'no [es un insecto|son insectos]'],
  },
  ball: {
    en: ['[is a ball|are balls]', '[is not a ball|are not balls]'],
    es: ['[es una pelota|son pelotas]', 'no [es una pelota|son pelotas]'],
  },
  building: {
    en: ['[is a building|are buildings]', '[is not a building|are not buildings]'],
    es: ['[es un edificio|son edificios]', 'no [es un edificio|son edificios]'],
  },
  bodyPart: {
    en: ['[is a body part|are body parts]', '[is|are] not part of your body'],
    es: ['[es una parte|son partes] del cuerpo', 'no [es una parte|son partes] del cuerpo'],
  },
  dessert: {
    en: ['[is a sweet treat|are sweet treats]', '[is not a sweet treat|are not sweet treats]'],
    es: ['[es dulce|son dulces]', 'no [es dulce|son dulces]'],
  },
  drink: {
    en: ['[is|are] for drinking', '[is|are] for eating'],
    es: ['[es|son] para beber', '[es|son] para comer'],
  },
  food: {
    en: ['[is|are] food', '[is|are] not food'],
    es: ['se come[|n]', 'no se come[|n]'],
  },
  person: {
    en: ['[is a picture of a person|are people]', '[is an animal|are animals]'],
    es: ['[es una persona|son personas]', '[es un animal|son animales]'],
  },
  bag: {
    en: ['[is a kind of bag|are kinds of bags]', 'cannot hold your things'],
    es: ['sirve[|n] para llevar cosas', 'no sirve[|n] para llevar cosas'],
  },
  weather: {
    en: ['[is|are] part of the weather', '[is|are] not part of the weather'],
    es: ['[es|son] parte del clima', 'no [es|son] parte del clima'],
  },
  boat: {
    en: ['[is a boat|are boats]', '[goes|go] on land'],
    es: ['va[|n] por el agua', 'va[|n] por tierra'],
  },
  device: {
    en: ['[is an electronic device|are electronic devices]', '[does|do] not use electricity'],
    es: ['[es un aparato electrónico|son aparatos electrónicos]', 'no usa[|n] electricidad'],
  },
} satisfies IdeaWords;
