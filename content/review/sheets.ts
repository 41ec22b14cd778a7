import { LANGUAGES } from '@/i18n/language';
import { explanationOf, promptOf, type Option, type Question } from '@/services/bank/question';
import { describeTile, layOutStem } from '@/services/figures';
import { wordSentence, wordSlip } from '@/services/wording';
import { imagePath } from './export';

/** Pixels for each unit of a figure: a tile is 56 px, as on a small phone. */
const SCALE = 0.56;

const STYLE = `
  body { margin: 8px; font: 13px/1.35 sans-serif; color: #241F3A; }
  main { display: grid; grid-template-columns: repeat(auto-fill, 384px); gap: 6px; }
  section { border: 1px solid #BBB; border-radius: 8px; padding: 6px; }
  h2 { margin: 0 0 4px; font-size: 13px; } h2 small { font-weight: normal; }
  p, ol { margin: 4px 0; } section > img { display: block; margin: 0 auto 6px; }
  .options { display: flex; gap: 2px; justify-content: center; }
  figure { margin: 0; text-align: center; }
  figure img { display: block; border: 1px solid #8B84A8; border-radius: 8px; }
  .key img { outline: 3px solid #14733A; }`;

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function figures(question: Question, keyed: boolean): string {
  const { stemImage, options, correctOptionId } = question;
  const option = ({ id, image }: Option) =>
    `<figure${keyed && id === correctOptionId ? ' class="key"' : ''}>` +
    `<img alt="" src="../${imagePath(image)}" width="${stemImage ? 100 * SCALE : 70}">` +
    `<figcaption>${id}</figcaption></figure>`;
  const stem = stemImage
    ? `<img alt="" src="../${imagePath(stemImage)}" width="${(layOutStem(stemImage).width + 8) * SCALE}">`
    : '';
  return `${stem}<div class="options">${options.map(option).join('')}</div>`;
}

function teaching(question: Question): string {
  const { area, options, steps, hint } = question;
  return LANGUAGES.map((language) => {
    const lines = [
      promptOf(question, language),
      explanationOf(question, language),
      `? ${wordSentence(area, hint.say, language)}`,
      ...steps.map(({ say }, at) => `${at + 1}. ${wordSentence(area, say, language)}`),
      ...options.map(
        ({ id, image, slip }) =>
          `${id}) ${describeTile(image, language)}: ${slip ? wordSlip(area, slip, language) : '✓'}`
      ),
    ];
    return `<p lang="${language}">${lines.map(escaped).join('<br>')}</p>`;
  }).join('');
}

function card(question: Question, number: number, keyed: boolean): string {
  const { id, grade, pool, similarGroup, difficulty, promptEn } = question;
  const detail = keyed ? `${id} ${pool} ${similarGroup}, difficulty ${difficulty}` : promptEn;
  return (
    `<section><h2>#${number} <small>grade ${grade}: ${escaped(detail)}</small></h2>` +
    `${figures(question, keyed)}${keyed ? teaching(question) : ''}</section>`
  );
}

/** Questions are numbered by their place in `questions.json`, from 1. */
export const sheetPage = (questions: Question[], firstNumber: number, keyed: boolean) =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>Ponderoo questions</title>` +
  `<style>${STYLE}</style><main>` +
  `${questions.map((question, at) => card(question, firstNumber + at, keyed)).join('\n')}</main>`;
