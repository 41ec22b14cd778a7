import { describeTile } from '@/services/figures';
import { wordSentence, wordSlip } from '@/services/wording';
import { skills } from '@/services/wording/nonverbal/skills';
import { neatnessFaults } from '../checks/neatness';

const inBoth = (word) => [word('en'), word('es')];

test.each([
  ['sh:s5f1', 'an empty star', 'una estrella vacía'],
  ['sh:s8f3z2n3', '3 small striped crosses', '3 cruces pequeñas rayadas'],
  [
    'sh:s15f2z4n2p4',
    '2 big solid fish pointing down',
    '2 peces grandes rellenos apuntando hacia abajo',
  ],
  [
    'sh:s19p10',
    'a flag tipped to the right, facing up',
    'una bandera inclinada a la derecha, mirando hacia arriba',
  ],
  ['pa:k6m5', '2 lines: top and right', '2 líneas: arriba y a la derecha'],
])('the label of %s', (image, ...expected) => {
  expect(inBoth((language) => describeTile(image, language))).toEqual(expected);
});

test.each([
  ['goesFrom|9|f|1|3', 'The moon goes from empty to striped.', 'La luna pasa de vacía a rayada.'],
  ['goesFrom|6&|z|2|4', 'It also goes from small to big.', 'También pasa de pequeño a grande.'],
  ['becomes|t|5|1', 'The walls become a ring.', 'Las paredes se convierten en un aro.'],
  [
    'countChanges|r|3|2',
    'In each row, the amount goes from 3 to 2.',
    'En cada fila, la cantidad pasa de 3 a 2.',
  ],
  [
    'kept|r|v|2',
    'The row with the gap has double lines going down.',
    'La fila incompleta lleva líneas dobles verticales.',
  ],
  ['answer|pa:k8m7', 'So we need these 3 petals.', 'Por eso buscamos estos 3 pétalos.'],
])('the sentence %s', (phrase, ...expected) => {
  expect(inBoth((language) => wordSentence('nonverbal', phrase, language))).toEqual(expected);
});

test('a slip agrees in number', () => {
  expect(wordSlip('nonverbal', 'missingPart|1|6|0', 'es')).toBe('A esa opción le falta una línea.');
  expect(wordSlip('nonverbal', 'missingPart|2|6|0', 'es')).toBe('A esa opción le faltan 2 líneas.');
});

test("every skill's emblem draws cleanly", () => {
  expect(Object.values(skills).flatMap(({ emblem }) => neatnessFaults(emblem))).toEqual([]);
});
