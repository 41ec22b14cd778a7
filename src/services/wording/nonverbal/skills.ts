import type { SkillWording } from '../types';

type Pair = [en: string, es: string];

const both = ([en, es]: Pair) => ({ en, es });

const skill = (emblem: string, name: Pair, about: Pair, atHome: Pair): SkillWording => ({
  emblem,
  name: both(name),
  about: both(about),
  atHome: both(atHome),
});

export const skills = {
  'pattern:repeat': skill(
    'we:s5a6',
    ['Repeating patterns', 'Patrones repetidos'],
    [
      'Finding the part of a row that repeats, and carrying it on.',
      'Encontrar la parte de una fila que se repite y continuarla.',
    ],
    [
      'Line up spoon, fork, spoon, fork. Hide one and ask what is missing.',
      'Pongan en fila cuchara, tenedor, cuchara, tenedor. Escondan uno y adivinen cuál falta.',
    ]
  ),
  'pattern:piece': skill(
    'bu:u1o40',
    ['The missing piece', 'La pieza que falta'],
    [
      'Seeing how a large pattern carries on through a gap.',
      'Ver cómo continúa un dibujo grande donde le falta una pieza.',
    ],
    [
      'Cover part of a patterned cloth with a card, and draw what is under it.',
      'Tapen con una tarjeta parte de una tela estampada y dibujen lo que hay debajo.',
    ]
  ),
  'matrix:change': skill(
    'sh:s6f3',
    ['What changes?', '¿Qué cambia?'],
    [
      'Noticing one change in a shape, and making the same change to another.',
      'Notar un cambio en una figura y hacerle el mismo cambio a otra.',
    ],
    [
      'Draw a shape, then draw it with one change. Ask for the same change on a new shape.',
      'Dibujen una figura y repítanla con un cambio. Luego hagan ese cambio en otra figura.',
    ]
  ),
  'matrix:amount': skill(
    'sh:s3f2z4n3',
    ['Size and number', 'Tamaño y cantidad'],
    [
      'Following shapes as they grow, shrink, or change in number.',
      'Seguir figuras que crecen, se achican o cambian de cantidad.',
    ],
    [
      'Put cups or piles of buttons in order, and ask what would come next.',
      'Ordenen vasos o montones de botones y piensen qué vendría después.',
    ]
  ),
  'matrix:combined': skill(
    'sh:s7f2i5',
    ['Several rules at once', 'Varias reglas a la vez'],
    [
      'Keeping track of two or three changes that happen together.',
      'Seguir dos o tres cambios que ocurren al mismo tiempo.',
    ],
    [
      'Pick two socks or toys and name every way they differ, one at a time.',
      'Elijan dos calcetines o juguetes y nombren, una por una, todas sus diferencias.',
    ]
  ),
  'matrix:rotation': skill(
    'sh:s15f2p1',
    ['Turns and flips', 'Giros y reflejos'],
    [
      'Picturing how a shape looks once it is turned or mirrored.',
      'Imaginar cómo queda una figura al girarla o reflejarla.',
    ],
    [
      'Draw how a key will look after a turn or in a mirror, then try it.',
      'Dibujen cómo se verá una llave al girarla o frente a un espejo, y compruébenlo.',
    ]
  ),
  'matrix:movement': skill(
    'tr:k2h1r3',
    ['Moving around', 'Movimientos'],
    [
      'Working out which way something moves, and how far each time.',
      'Descubrir hacia dónde se mueve algo y cuánto avanza cada vez.',
    ],
    [
      'Move a coin around an egg carton in equal hops, and ask where it lands next.',
      'Muevan una moneda por un cartón de huevos con saltos iguales y adivinen dónde caerá.',
    ]
  ),
  'matrix:one-of-each': skill(
    'pa:k5m292',
    ['One of each', 'Uno de cada tipo'],
    [
      'Seeing that every row holds the same things in another order.',
      'Ver que todas las filas tienen lo mismo en distinto orden.',
    ],
    [
      'Lay out three kinds of snack in a 3 by 3 square, with no repeat in a row or column.',
      'Acomoden tres tipos de fruta en un cuadro de 3 por 3, sin repetir en filas ni columnas.',
    ]
  ),
  'matrix:overlay': skill(
    'pa:k10m30',
    ['Joining and removing', 'Juntar y quitar'],
    [
      'Laying one picture over another, or taking one away from another.',
      'Poner un dibujo sobre otro, o quitarle a un dibujo las partes de otro.',
    ],
    [
      'Draw lines on two thin sheets. Guess how they look together, then hold them to a window.',
      'Tracen líneas en dos hojas. Imaginen cómo se verán juntas y mírenlas a contraluz.',
    ]
  ),
  'matrix:shared': skill(
    'pa:i1k8m45',
    ['Shared or not', 'En común o no'],
    [
      'Comparing two pictures part by part, and keeping only what matches or what differs.',
      'Comparar dos dibujos parte por parte y quedarse con lo que coincide o con lo que no.',
    ],
    [
      'Each shade some squares of a small grid. Then mark those that only one of you shaded.',
      'Pinten por separado algunos cuadros de una cuadrícula y marquen los que no coinciden.',
    ]
  ),
};
