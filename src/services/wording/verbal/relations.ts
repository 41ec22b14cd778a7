import type { Bilingual } from '@/i18n/language';

/**
 * What four pairs have in common, then what is said of a pair's first picture. `{it}` is the second
 * picture with its article, and `{bare}` without.
 */
export const relations = {
  eats: {
    en: ['go from an animal to its food', '[eats|eat] {it}'],
    es: ['van de un animal a su comida', 'se come[|n] {it}'],
  },
  gives: {
    en: ['go from a living thing to what it gives us', '[gives|give] us {it}'],
    es: ['van de un ser vivo a lo que nos da', 'nos da[|n] {it}'],
  },
  becomes: {
    en: ['go from young to grown', '[grows|grow] into {it}'],
    es: ['van de un ser joven a uno ya crecido', 'crece[|n] y se convierte[|n] en {bare}'],
  },
  madeInto: {
    en: ['go from a material to what is made of it', 'can be made into {it}'],
    es: ['van de un material a lo que se hace con él', 'se usa[|n] para hacer {it}'],
  },
  partOf: {
    en: ['go from a part to the whole thing', '[is|are] part of {it}'],
    es: ['van de una parte a la cosa entera', '[es|son] parte de {it}'],
  },
  wornOn: {
    en: ['go from a thing to where it is worn', '[is|are] for the {bare}'],
    es: ['van de una cosa a la parte del cuerpo donde se usa', '[es|son] para {it}'],
  },
  shields: {
    en: ['go from a thing to what it protects us from', '[protects|protect] us from {it}'],
    es: ['van de una cosa a aquello de lo que nos protege', 'nos protege[|n] de {it}'],
  },
  uses: {
    en: ['go from a worker to a tool for the job', '[works|work] with {it}'],
    es: ['van de una persona a su herramienta de trabajo', 'trabaja[|n] con {it}'],
  },
  drives: {
    en: ['go from a worker to a vehicle for the job', '[rides|ride] in {it}'],
    es: ['van de una persona a su vehículo de trabajo', 'viaja[|n] en {it}'],
  },
  livesIn: {
    en: ['go from an animal to its home', '[is|are] at home in {it}'],
    es: ['van de un animal a su hogar', 'vive[|n] en {it}'],
  },
  travels: {
    en: ['go from something we ride to what it travels on', '[travels|travel] over {it}'],
    es: ['van de un medio de transporte al lugar por donde va', 'va[|n] por {it}'],
  },
  usedOn: {
    en: ['go from a tool to what it is used on', '[is|are] used on {it}'],
    es: ['van de un utensilio a aquello con lo que se usa', 'se usa[|n] con {it}'],
  },
  keptIn: {
    en: ['go from a thing to where it is kept', '[is|are] kept in {it}'],
    es: ['van de una cosa al lugar donde se guarda', 'se guarda[|n] en {it}'],
  },
  sameKind: {
    en: ['show two things of the same kind', '[is|are] the same kind of thing as {it}'],
    es: ['muestran dos cosas del mismo tipo', '[es|son] del mismo tipo que {it}'],
  },
  opposite: {
    en: ['show opposites', '[is|are] the opposite of {it}'],
    es: ['muestran cosas opuestas', '[es|son] lo contrario de {it}'],
  },
  replaced: {
    en: [
      'go from a simple thing to a powered one with the same job',
      '[does|do] the job of {it}, without power',
    ],
    es: [
      'van de algo sencillo a un aparato con la misma función',
      '[es|son] la versión sencilla de {it}',
    ],
  },
  bigger: {
    en: ['go from a small thing to a big one of its kind', '[is|are] smaller than {it}'],
    es: ['van de algo pequeño a algo grande del mismo tipo', '[es|son] de menor tamaño que {it}'],
  },
  makes: {
    en: ['go from a maker to what it makes', '[makes|make] {it}'],
    es: ['van de quien hace algo a su resultado', 'hace[|n] {it}'],
  },
  senses: {
    en: ['go from a body part to something it senses', '[senses|sense] {it}'],
    es: ['van de una parte del cuerpo a algo que percibe', 'percibe[|n] {it}'],
  },
  runs: {
    en: ['go from a source of power to what it runs', '[powers|power] {it}'],
    es: ['van de una fuente de energía a lo que hace funcionar', 'da[|n] energía a {it}'],
  },
  sameShape: {
    en: ['show two things with the same shape', '[has|have] the shape of {it}'],
    es: ['muestran dos cosas con la misma forma', 'tiene[|n] la forma de {it}'],
  },
  viewed: {
    en: ['go from a tool to what it helps us see', '[helps|help] us see {it}'],
    es: ['van de un instrumento a lo que nos deja ver', 'nos ayuda[|n] a ver {it}'],
  },
  worksAt: {
    en: ['go from a worker to a workplace', '[works|work] at {it}'],
    es: ['van de una persona a su lugar de trabajo', 'trabaja[|n] en {it}'],
  },
  wearsOut: {
    en: ['go from a thing in good shape to the same thing worn out', 'can end up as {it}'],
    es: [
      'van de algo en buen estado a lo mismo en mal estado',
      'se ve[|n] en mal estado en el segundo dibujo',
    ],
  },
  opensInto: {
    en: ['go from closed to open', 'open[s|] up in the second picture'],
    es: ['van de algo cerrado a lo mismo abierto', 'se abre[|n] en el segundo dibujo'],
  },
  oneOfMany: {
    en: ['go from one thing to more of the same', '[is|are] shown once, and then more than once'],
    es: ['van de una sola cosa a varias iguales', 'aparece[|n] una vez y luego más de una'],
  },
  cuts: {
    en: ['go from a tool to what it cuts', 'cut[s|] {it}'],
    es: ['van de una herramienta a lo que corta', 'corta[|n] {it}'],
  },
  cookedInto: {
    en: ['go from a raw food to a cooked one made from it', '[is|are] cooked to make {it}'],
    es: ['van de un alimento crudo a lo que se cocina con él', 'se cocina[|n] para hacer {it}'],
  },
  sameJob: {
    en: ['show two things that do the same job', '[does|do] the same job as {it}'],
    es: ['muestran dos cosas que sirven para lo mismo', 'sirve[|n] para lo mismo que {it}'],
  },
} satisfies Record<string, Bilingual<[link: string, fact: string]>>;

export type RelationKey = keyof typeof relations;
