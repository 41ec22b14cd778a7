import type { Bilingual } from '@/i18n/language';
import type { SkillWording } from '../types';

export const skillId = (name: string) => `odd-one-out:${name}`;

/** A hint names the sort of idea to look for, never the idea. */
export const skills = {
  category: {
    name: { en: 'Kinds of things', es: 'Tipos de cosas' },
    emblem: 'pic:apple',
    hint: {
      en: 'Think about what kind of thing each one is.',
      es: 'Piensa qué tipo de cosa es cada una.',
    },
    about: {
      en: 'Seeing that things belong to one family, such as fruit or tools.',
      es: 'Ver que varias cosas son de una misma familia, como frutas o herramientas.',
    },
    atHome: {
      en: 'Sort the groceries together, and let your child name each pile.',
      es: 'Clasifiquen las compras y deja que le ponga nombre a cada grupo.',
    },
  },
  use: {
    name: { en: 'What it is for', es: 'Para qué sirve' },
    emblem: 'pic:scissors',
    hint: { en: 'Think about what each one is used for.', es: 'Piensa para qué sirve cada cosa.' },
    about: {
      en: 'Grouping everyday things by what people do with them.',
      es: 'Agrupar objetos de todos los días según lo que hacemos con ellos.',
    },
    atHome: {
      en: 'Take three things from a drawer, and ask what each is for.',
      es: 'Saca tres cosas de un cajón y pregúntale para qué sirve cada una.',
    },
  },
  part: {
    name: { en: 'Parts of things', es: 'Partes de las cosas' },
    emblem: 'pic:bicycle',
    hint: {
      en: 'Look closely at the parts that each one has.',
      es: 'Mira bien qué partes tiene cada dibujo.',
    },
    about: {
      en: 'Noticing a part that different things share, such as wheels or wings.',
      es: 'Notar una parte que comparten cosas distintas, como ruedas o alas.',
    },
    atHome: {
      en: 'Hunt around your home for everything that has buttons.',
      es: 'Busquen en casa todo lo que tenga botones.',
    },
  },
  place: {
    name: { en: 'Where it is found', es: 'Dónde se encuentra' },
    emblem: 'pic:house',
    hint: {
      en: 'Think about where you would find each one.',
      es: 'Piensa dónde encontrarías cada cosa.',
    },
    about: {
      en: 'Grouping things by the place where they are usually found.',
      es: 'Agrupar cosas según el lugar donde suelen estar.',
    },
    atHome: {
      en: 'Name three things from one room and one from another. Which is out of place?',
      es: 'Nombra tres cosas de un cuarto y una de otro. ¿Cuál está fuera de lugar?',
    },
  },
  habitat: {
    name: { en: 'Where it lives', es: 'Dónde vive' },
    emblem: 'pic:nest',
    hint: { en: 'Think about where each one lives.', es: 'Piensa dónde vive cada uno.' },
    about: {
      en: 'Grouping animals by their homes, however different they look.',
      es: 'Agrupar animales según dónde viven, aunque se vean muy distintos.',
    },
    atHome: {
      en: 'Pick a place, such as a pond, and take turns naming who lives there.',
      es: 'Elijan un lugar, como un lago, y túrnense para decir quién vive allí.',
    },
  },
  action: {
    name: { en: 'What it does', es: 'Qué hace' },
    emblem: 'pic:kite',
    hint: { en: 'Think about what each one can do.', es: 'Piensa qué puede hacer cada uno.' },
    about: {
      en: 'Grouping by an action that the picture does not show, such as flying or rolling.',
      es: 'Agrupar por una acción que el dibujo no muestra, como volar o rodar.',
    },
    atHome: {
      en: 'Call out an action, and take turns naming things that do it.',
      es: 'Di una acción y túrnense para nombrar cosas que la hacen.',
    },
  },
  material: {
    name: { en: 'What it is made of', es: 'De qué está hecho' },
    emblem: 'pic:log',
    hint: {
      en: 'Think about what each one is made of.',
      es: 'Piensa de qué está hecha cada cosa.',
    },
    about: {
      en: 'Looking past shape and use to the material of a thing.',
      es: 'Fijarse en el material de un objeto, más allá de su forma o su uso.',
    },
    atHome: {
      en: 'Sort the recycling into paper, metal and plastic together.',
      es: 'Separen el reciclaje en papel, metal y plástico.',
    },
  },
  subcategory: {
    name: { en: 'Smaller groups', es: 'Grupos más pequeños' },
    emblem: 'pic:ladybug',
    hint: {
      en: 'They are all a bit alike. Look for a smaller group.',
      es: 'Todos se parecen un poco. Busca un grupo más pequeño.',
    },
    about: {
      en: 'Finding a narrow group inside a wide one, such as insects among animals.',
      es: 'Encontrar un grupo pequeño dentro de otro mayor, como los insectos entre los animales.',
    },
    atHome: {
      en: 'Sort toys into piles, then split each pile in two again.',
      es: 'Separen los juguetes en grupos y luego dividan cada grupo en dos.',
    },
  },
  function: {
    name: { en: 'The same job', es: 'La misma función' },
    emblem: 'pic:flashlight',
    hint: {
      en: 'Think about the job that each one does for us.',
      es: 'Piensa en qué nos ayuda cada cosa.',
    },
    about: {
      en: 'Seeing that very different things can do one job, such as measuring.',
      es: 'Ver que cosas muy distintas pueden cumplir una misma función, como medir.',
    },
    atHome: {
      en: 'Ask how a zipper is like a knot, then find a third thing that does their job.',
      es: 'Pregúntale en qué se parecen un botón y un nudo, y busquen otra cosa con esa función.',
    },
  },
  origin: {
    name: { en: 'Where it comes from', es: 'De dónde viene' },
    emblem: 'pic:sprout',
    hint: { en: 'Think about where each one comes from.', es: 'Piensa de dónde viene cada cosa.' },
    about: {
      en: 'Grouping things by how they began: grown, hatched or made.',
      es: 'Agrupar cosas según su origen: si crecen, nacen o se fabrican.',
    },
    atHome: {
      en: 'At dinner, trace each food back to a plant or an animal.',
      es: 'En la cena, descubran de qué planta o animal viene cada alimento.',
    },
  },
  pairs: {
    name: { en: 'Related pairs', es: 'Parejas relacionadas' },
    emblem: 'pair:cow+milk',
    hint: {
      en: 'Make a short sentence about each pair.',
      es: 'Di una oración corta con cada pareja.',
    },
    about: {
      en: 'Working out how two things are linked, and comparing that link with others.',
      es: 'Descubrir qué une a dos cosas y comparar esa relación con otras.',
    },
    atHome: {
      en: 'Start a pattern for your child to finish: bird is to nest as bee is to what?',
      es: 'Empieza una comparación para que la termine: el ave es al nido como la abeja es a…',
    },
  },
  property: {
    name: { en: 'Hidden properties', es: 'Propiedades ocultas' },
    emblem: 'pic:ice',
    hint: {
      en: 'Think about what each one is like, and how it works.',
      es: 'Piensa cómo es cada cosa y cómo funciona.',
    },
    about: {
      en: 'Finding a quality that must be thought about, such as melting or getting used up.',
      es: 'Encontrar una cualidad que hay que deducir, como derretirse o gastarse.',
    },
    atHome: {
      en: 'Guess which things will float, then try them in the sink.',
      es: 'Adivinen qué cosas van a flotar y pruébenlas en un recipiente con agua.',
    },
  },
  lure: {
    name: { en: 'Tricky look-alikes', es: 'Parecidos que engañan' },
    emblem: 'pic:magnifier',
    hint: {
      en: 'Looks can fool you. Think about what each one really is.',
      es: 'Las apariencias engañan. Piensa qué es en realidad cada cosa.',
    },
    about: {
      en: 'Setting looks aside when the odd one resembles a picture that belongs.',
      es: 'Dejar de lado la apariencia cuando el dibujo distinto se parece a uno del grupo.',
    },
    atHome: {
      en: 'Find two things that look alike, and list the ways in which they differ.',
      es: 'Busquen dos cosas que se parezcan y digan en qué se diferencian.',
    },
  },
  both: {
    name: { en: 'Two ideas at once', es: 'Dos ideas a la vez' },
    emblem: 'pic:duck',
    hint: {
      en: 'Four of them are alike in two ways. Look for both.',
      es: 'Cuatro se parecen en dos cosas. Busca las dos.',
    },
    about: {
      en: 'Holding two properties in mind when the odd one has only one of them.',
      es: 'Tener presentes dos propiedades cuando el dibujo distinto solo tiene una.',
    },
    atHome: {
      en: 'Play I Spy with two clues: something that is metal and also cuts.',
      es: 'Jueguen al veo veo con dos pistas: algo que es de metal y además corta.',
    },
  },
  direction: {
    name: { en: 'Order in a pair', es: 'El orden de la pareja' },
    emblem: 'pair:caterpillar+butterfly',
    hint: {
      en: 'Follow each arrow. Notice which picture comes first.',
      es: 'Sigue cada flecha. Fíjate en qué dibujo va primero.',
    },
    about: {
      en: 'Noticing that a link runs one way: milk becomes cheese, and not the reverse.',
      es: 'Notar que una relación va en un solo sentido: la leche se vuelve queso, y no al revés.',
    },
    atHome: {
      en: 'Say a fact backward, such as "carrots eat rabbits," and let your child fix it.',
      es: 'Di algo al revés, como «las zanahorias comen conejos», y deja que lo corrija.',
    },
  },
} satisfies Record<string, SkillWording & { hint: Bilingual }>;

export type VerbalSkill = keyof typeof skills;
