import type { Language } from '@/i18n/language';
import { traitOfLetter } from '../../figures/nonverbal/figure';
import type { SlipWording, Template } from '../types';
import { pieceNoun, qualityName, TOPICS } from './names';
import { counted, definite, qualified } from './nouns';
import { addedPart, fixedText, subjectNoun, thingOf, topicOf, worded } from './values';

const slip = (say: Template, en: string, es: string): SlipWording => ({ say, habit: { en, es } });

const instead = (chosen: string, wanted: string) => ({
  en: `That one has ${chosen}, but we need ${wanted}.`,
  es: `Esa opción tiene ${chosen}, pero buscamos ${wanted}.`,
});

/** `several` is `+` where the thing shows more than once. */
const otherThing = worded((language, letter, chosen, wanted, several) => {
  const name = (value: string) => {
    const thing = thingOf(letter, value);
    return several ? thing.many[language] : counted(1, thing, language);
  };
  return instead(name(chosen), name(wanted));
});

const amount = (count: string, language: Language) =>
  count === '1'
    ? { en: 'just one shape', es: 'una sola figura' }[language]
    : counted(Number(count), TOPICS.shape, language);

const otherPart = worded((language, letter, chosen, wanted) => {
  const name = (value: string) => addedPart(letter, value, language);
  if (chosen === '0')
    return { en: `That one needs ${name(wanted)}.`, es: `Esa opción necesita ${name(wanted)}.` };
  return instead(
    name(chosen),
    wanted === '0'
      ? { en: 'just the shape', es: 'la figura sola' }[language]
      : counted(1, thingOf(letter, wanted), language)
  );
});

const otherQuality = worded((language, letter, chosen, wanted, subject) => {
  const name = (value: string) => {
    const thing = qualified(
      subjectNoun(subject),
      qualityName(traitOfLetter(letter), Number(value))
    );
    return subject.endsWith('+') ? thing.many[language] : counted(1, thing, language);
  };
  return instead(name(chosen), name(wanted));
});

export const slips = {
  copied: slip(
    fixedText(
      'That one copies a neighbor, but something has to change.',
      'Esa opción copia a su vecina, pero algo tiene que cambiar.'
    ),
    'Copies the picture next to the gap.',
    'Copia el dibujo que está junto a la casilla vacía.'
  ),
  halfRule: slip(
    worded((language, right, wrong) => {
      const [got, missed] = [right, wrong].map((letter) => definite(topicOf(letter), language));
      return {
        en: `You got ${got} right. Now check ${missed}.`,
        es: `Acertaste con ${got}. Ahora revisa ${missed}.`,
      };
    }),
    'Follows one rule and misses another.',
    'Sigue una regla y pasa por alto otra.'
  ),
  wrongShape: slip(otherThing, 'Picks the wrong shape.', 'Elige una figura que no corresponde.'),
  wrongPart: slip(
    otherPart,
    'Overlooks a part inside or around the shape.',
    'Pasa por alto un detalle dentro o alrededor de la figura.'
  ),
  wrongLines: slip(
    otherThing,
    'Picks a piece with another kind of line.',
    'Elige una pieza con otro tipo de línea.'
  ),
  wrongFill: slip(
    otherQuality,
    'Overlooks how a shape is filled.',
    'No se fija en el relleno de la figura.'
  ),
  wrongSize: slip(
    otherQuality,
    'Overlooks the size of a shape.',
    'No se fija en el tamaño de la figura.'
  ),
  wrongCount: slip(
    worded((language, _letter, chosen, wanted) =>
      instead(amount(chosen, language), amount(wanted, language))
    ),
    'Picks too many or too few shapes.',
    'Elige figuras de más o de menos.'
  ),
  wrongFacing: slip(
    fixedText(
      'That one ends up facing the wrong way.',
      'Esa opción queda mirando hacia otro lado.'
    ),
    'Loses track of which way a shape faces.',
    'Pierde de vista hacia dónde mira la figura.'
  ),
  wrongWay: slip(
    fixedText('That one goes around the opposite way.', 'Esa opción gira en el sentido contrario.'),
    'Turns or moves things in the opposite direction.',
    'Gira o mueve las cosas en el sentido contrario.'
  ),
  flipped: slip(
    fixedText(
      'That one is flipped over. It should only turn.',
      'Esa figura está reflejada, y solo tenía que girar.'
    ),
    'Picks a mirror image where the shape only turns.',
    'Elige un reflejo cuando la figura solo gira.'
  ),
  notFlipped: slip(
    fixedText(
      'That one only turned. It needs to flip over.',
      'Esa figura solo giró, y tenía que reflejarse.'
    ),
    'Turns a shape that should be flipped.',
    'Gira una figura que debía reflejarse.'
  ),
  wrongPlace: slip(
    worded((language, letter) => ({
      en: `${definite(topicOf(letter), language)} lands in the wrong place there. Count its steps.`,
      es: `Ahí ${definite(topicOf(letter), language)} cae en otro lugar. Cuenta sus pasos.`,
    })),
    'Miscounts the steps that something moves.',
    'Cuenta mal los pasos de un movimiento.'
  ),
  movedStaticMarker: slip(
    worded((language, letter) => ({
      en: `${definite(topicOf(letter), language)} should stay in the same place.`,
      es: `${definite(topicOf(letter), language)} debe quedarse en el mismo lugar.`,
    })),
    'Moves something that should stay still.',
    'Mueve algo que debía quedarse en su lugar.'
  ),
  missingPart: slip(
    worded((language, count, kit, shape) => {
      const parts = counted(Number(count), pieceNoun(Number(kit), Number(shape)), language);
      return {
        en: `That one is missing ${parts}.`,
        es: `A esa opción le ${count === '1' ? 'falta' : 'faltan'} ${parts}.`,
      };
    }),
    'Leaves out a part that should stay.',
    'Deja fuera una parte que debía quedarse.'
  ),
  extraPart: slip(
    worded((language, count, kit, shape) => {
      const parts = counted(Number(count), pieceNoun(Number(kit), Number(shape)), language);
      return {
        en: `That one has ${parts} that should not be there.`,
        es: `A esa opción le ${count === '1' ? 'sobra' : 'sobran'} ${parts}.`,
      };
    }),
    'Keeps a part that does not belong.',
    'Conserva una parte que no corresponde.'
  ),
  notTaken: slip(
    fixedText(
      'That one keeps something that the second box takes away.',
      'Esa opción conserva algo que la segunda casilla quita.'
    ),
    'Keeps a part that should be taken away.',
    'Conserva una parte que había que quitar.'
  ),
  mixedParts: slip(
    fixedText(
      'That one has something extra, and something is missing.',
      'A esa opción le sobra algo y también le falta algo.'
    ),
    'Mixes up which parts stay and which go.',
    'Confunde qué partes se quedan y cuáles se van.'
  ),
  brokenLine: slip(
    fixedText(
      'With that piece, the lines do not all join up.',
      'Con esa pieza no se unen todas las líneas.'
    ),
    'Does not check every edge of the piece.',
    'No revisa todos los bordes de la pieza.'
  ),
};
