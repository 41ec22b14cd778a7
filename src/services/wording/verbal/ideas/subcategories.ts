import type { IdeaWords } from './types';

export const subcategories = {
  insect: {
    en: ['[is an insect|are insects] with six legs', '[does|do] not have six legs'],
    es: ['[es un insecto|son insectos] de seis patas', 'no tiene[|n] seis patas'],
  },
  mammal: {
    en: ['[is a mammal|are mammals]', '[is not a mammal|are not mammals]'],
    es: ['[es un mamífero|son mamíferos]', 'no [es un mamífero|son mamíferos]'],
  },
  strings: {
    en: ['[has|have] strings', '[has|have] no strings'],
    es: ['tiene[|n] cuerdas', 'no tiene[|n] cuerdas'],
  },
  twoWheels: {
    en: ['[has|have] two wheels', '[has|have] four wheels'],
    es: ['tiene[|n] dos ruedas', 'tiene[|n] cuatro ruedas'],
  },
  fourWheels: {
    en: ['[has|have] four wheels', '[has|have] two wheels'],
    es: ['tiene[|n] cuatro ruedas', 'tiene[|n] dos ruedas'],
  },
  bread: {
    en: ['[is a kind|are kinds] of bread', '[is|are] not bread'],
    es: ['[es un tipo|son tipos] de pan', 'no [es|son] pan'],
  },
  meat: {
    en: ['[is a meat dish|are meat dishes]', '[has|have] no meat'],
    es: ['[es un plato|son platos] de carne', 'no tiene[|n] carne'],
  },
  face: {
    en: ['[is|are] part of the head', '[is|are] not part of the head'],
    es: ['[es|son] parte de la cabeza', 'no [es|son] parte de la cabeza'],
  },
  organ: {
    en: ['[is|are] inside the body', '[is|are] on the outside'],
    es: ['está[|n] dentro del cuerpo', 'se ve[|n] por fuera'],
  },
  outerPart: {
    en: ['[is|are] on the outside of the body', '[is|are] hidden inside'],
    es: ['se ve[|n] por fuera del cuerpo', 'está[|n] dentro del cuerpo'],
  },
  hoofs: {
    en: ['[has|have] hooves', '[has|have] no hooves'],
    es: ['tiene[|n] pezuñas o cascos', 'no tiene[|n] pezuñas'],
  },
  computing: {
    en: ['[is|are] computer equipment', '[is|are] not computer equipment'],
    es: ['[es|son] equipo de computación', 'no [es|son] equipo de computación'],
  },
  eyewear: {
    en: ['[is|are] worn on the head or face', '[is|are] worn lower down'],
    es: ['se usa[|n] en la cabeza o la cara', 'se usa[|n] en otra parte del cuerpo'],
  },
  fish: {
    en: ['[is a fish|are fish]', '[is not a fish|are not fish]'],
    es: ['[es un pez|son peces]', 'no [es un pez|son peces]'],
  },
  baked: {
    en: ['[is|are] baked in an oven', '[is|are] not baked'],
    es: ['se hace[|n] en el horno', 'no se hace[|n] en el horno'],
  },
  space: {
    en: ['[is|are] out in space', '[is|are] here on Earth'],
    es: ['está[|n] en el espacio', 'está[|n] aquí en la Tierra'],
  },
  labTool: {
    en: ['[is a science tool|are science tools]', '[is not a science tool|are not science tools]'],
    es: [
      '[es un instrumento científico|son instrumentos científicos]',
      'no [es un instrumento científico|son instrumentos científicos]',
    ],
  },
} satisfies IdeaWords;
