import { LANGUAGES } from '@/i18n/language';
import { explanationOf } from '@/services/bank/question';
import { captionTile, describeTile } from '@/services/figures';
import { wordSentence, wordSlip } from '@/services/wording';
import { readShipped } from '../../engine/files';

const inBoth = (word) => LANGUAGES.map(word);

describe('verbal wording', () => {
  it.each([
    [
      'odd|scissors|forCleaning',
      'The scissors are not for cleaning.',
      'Las tijeras no sirven para limpiar.',
    ],
    ['odd|popcorn|melts', 'The popcorn does not melt.', 'Las palomitas no se derriten.'],
    [
      'lure|compass|forTime|stopwatch',
      'The compass may look like the stopwatch, but does not measure time.',
      'La brújula se parece al cronómetro, pero no mide el tiempo.',
    ],
    [
      'half|bee|flies|bird',
      'The bee can fly, but is not a bird.',
      'La abeja puede volar, pero no es un ave.',
    ],
    ['example|anchor+ship|partOf', 'An anchor is part of a ship.', 'El ancla es parte del barco.'],
  ])('words %s with agreement', (phrase, en, es) => {
    expect(inBoth((language) => wordSentence('verbal', phrase, language))).toEqual([en, es]);
  });

  it('tells a child why the chosen picture belongs', () => {
    expect(inBoth((language) => wordSlip('verbal', 'fits|grapes|fruit', language))).toEqual([
      'The grapes belong, because they are fruit.',
      'Las uvas sí van en el grupo, porque son frutas.',
    ]);
  });

  it('names both pictures of a pair, in order', () => {
    expect(captionTile('pair:cow+milk', 'es')).toBe('vaca y leche');
    expect(describeTile('pair:milk+cow', 'en')).toBe('milk, arrow, cow');
  });

  it('leaves no template marks or uncontracted articles anywhere in the bank', () => {
    const texts = readShipped('verbal').flatMap((question) =>
      LANGUAGES.flatMap((language) => [
        explanationOf(question, language),
        ...question.steps.map(({ say }) => wordSentence('verbal', say, language)),
        ...question.options.flatMap(({ slip }) => (slip ? wordSlip('verbal', slip, language) : [])),
      ])
    );
    expect(texts.filter((text) => /[[\]{}|(]| (a|de) el /.test(text))).toEqual([]);
  });
});
