import { commonStrings } from '@/i18n/common';
import type { Language } from '@/i18n/language';
import { worksheetStrings } from '@/i18n/worksheets';
import { explanationOf, keyOf, promptOf, type Question } from '../bank/question';
import { captionTile, layOutStem } from '../figures';
import { stemDrawing, tileDrawing, type Drawing } from '../figures/drawing';
import { svgMarkup } from '../figures/markup';
import { TILE, type StemLayout } from '../figures/types';
import { skillWording } from '../wording';
import type { Worksheet } from './choose';
import { SHEET_STYLES } from './styles';

type PictureHref = (name: string) => string;

const LETTERS = 'ABCDE';
const STROKE_MARGIN = 3;

/** Pixels for each unit of a figure. Three tall questions fit on a page. */
const SCALES = { pictures: 1.15, lowStem: 0.86, tallStem: 0.72, key: 0.6 };

const asText = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function figureHtml(kind: 'stem' | 'tile', drawing: Drawing, scale: number, href: PictureHref) {
  const width = ((drawing.width + 2 * STROKE_MARGIN) * scale).toFixed(2);
  const svg = svgMarkup(drawing, { pictureHref: href, margin: STROKE_MARGIN });
  return `<div class="${kind}" style="width: ${width}px">${svg}</div>`;
}

/** A stem and its options share one scale, because size can be the rule. */
function arrangementOf(stem: StemLayout | null) {
  if (!stem) return { scale: SCALES.pictures, beside: false };
  if (stem.height < 2 * TILE) return { scale: SCALES.lowStem, beside: false };
  return { scale: SCALES.tallStem, beside: stem.width <= 5.2 * TILE };
}

function questionHtml(question: Question, number: number, language: Language, href: PictureHref) {
  const stem = question.stemImage ? layOutStem(question.stemImage) : null;
  const { scale, beside } = arrangementOf(stem);
  // Pictures are named, since some are hard to tell without their color.
  const options = question.options.map(
    ({ image }, at) => `<figure>${figureHtml('tile', tileDrawing(image), scale, href)}
      <figcaption><b>${LETTERS[at]}</b> ${asText(captionTile(image, language) ?? '')}</figcaption>
    </figure>`
  );
  return `<section data-question="${question.id}">
    <h2>${number}. ${asText(promptOf(question, language))}</h2>
    <div class="board${beside ? ' beside' : ''}">
      ${stem ? figureHtml('stem', stemDrawing(stem, question.area), scale, href) : ''}
      <div class="options">${options.join('')}</div>
    </div>
  </section>`;
}

function answerHtml(question: Question, number: number, language: Language, href: PictureHref) {
  const key = keyOf(question);
  return `<section><div class="answer">
    <b>${number}. ${LETTERS[question.options.indexOf(key)]}</b>
    ${figureHtml('tile', tileDrawing(key.image), SCALES.key, href)}
    <p>${asText(explanationOf(question, language))}</p>
  </div></section>`;
}

/** A whole document that loads nothing: the questions, then their key from a new page. */
export function worksheetHtml(sheet: Worksheet, href: PictureHref): string {
  const { grade, area, skill, language, code, questions } = sheet;
  const common = commonStrings[language];
  const strings = worksheetStrings[language];
  const topic = skill ? skillWording(area, skill).name[language] : common.areas[area];
  const subject = asText(`${common.grade(grade)} · ${topic}`);
  const name = `Ponderoo · ${strings.sheet(code)}`;
  const part = (title: string, line: string, entryHtml: typeof questionHtml) =>
    `<header><div><h1>${title}</h1><span>${name}</span></div><p>${line}</p></header>` +
    questions.map((question, at) => entryHtml(question, at + 1, language, href)).join('');

  return `<!DOCTYPE html><html lang="${language}">
    <head><meta charset="utf-8"><title>${name}</title><style>${SHEET_STYLES}</style></head>
    <body>
      <main>${part(subject, strings.instruction, questionHtml)}</main>
      <aside class="key">${part(strings.key, subject, answerHtml)}</aside>
    </body></html>`;
}
