import { fixed } from './fixed';

export const hintSentences = {
  hintCount: fixed(
    'Count what is in each box. How does the amount change?',
    'Cuenta lo que hay en cada casilla. ¿Cómo cambia?'
  ),
  hintRepeat: fixed(
    'Say the pattern out loud. Which part comes back?',
    'Di el patrón en voz alta. ¿Qué parte se repite?'
  ),
  hintTouch: fixed(
    'Count what is in this box, one by one.',
    'Cuenta despacio lo que hay en este dibujo.'
  ),
  hintPartner: fixed(
    'Count what is on top. Which amount has no partner?',
    'Cuenta lo de arriba. ¿Qué cantidad no tiene pareja?'
  ),
  hintParts: fixed(
    'The parts together must make the whole.',
    'Las partes juntas deben formar el total.'
  ),
  hintJump: fixed(
    'How do you get from one number to the next?',
    '¿Cómo pasas de un número al siguiente?'
  ),
  hintJumps: fixed(
    'Work out each jump, then compare the jumps.',
    'Calcula cada salto y luego compáralos.'
  ),
  hintSkip: fixed('Try looking at every other number.', 'Intenta mirar un número sí y otro no.'),
  hintThree: fixed('Look at three neighbors at a time.', 'Mira tres números seguidos a la vez.'),
  hintPairs: fixed(
    'Follow each arrow. What change works for all of them?',
    'Sigue cada flecha. ¿Qué cambio sirve para todas?'
  ),
  hintLine: fixed(
    'Start with a full line. How are its numbers linked?',
    'Mira una línea completa. ¿Cómo se relacionan sus números?'
  ),
  hintPyramid: fixed(
    'Look at two neighbors and the place above them.',
    'Mira dos vecinos y el lugar que tienen encima.'
  ),
  hintLevel: fixed(
    'Both sides weigh the same. Start with this one.',
    'Los dos lados pesan lo mismo. Empieza por este.'
  ),
  hintAlike: fixed(
    'Both sides weigh the same, and so do matching shapes.',
    'Los lados pesan lo mismo, y las figuras iguales también.'
  ),
  hintBalances: fixed(
    'What does one balance tell you about the other?',
    '¿Qué te dice una balanza sobre la otra?'
  ),
};
