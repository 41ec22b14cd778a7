import { commonStrings } from '@/i18n/common';
import type { Language } from '@/i18n/language';
import { worksheetStrings } from '@/i18n/worksheets';
import { explanationOf, keyOf, promptOf, type Question } from '../bank/question';
import { layOutStem } from '../figures';
import { stemDrawing, tileDrawing, type Drawing } from '../figures/drawing';
import { svgMarkup } from '../figures/markup';
import { TILE, type StemLayout } from '../figures/types';
import { skillWording } from '../wording';
import type { Worksheet } from './compose';
import { WORKSHEET_CSS } from './styles';

interface RenderContext {
  language: Language;
  /** Data URIs by picture name. */
  pictureUris: Map<string, string>;
}

const OPTION_LETTERS = 'ABCDE';
const STROKE_MARGIN = 3;

/** CSS pixels per figure unit. A page holds three to five questions. */
const SCALES = { withoutStem: 1.02, withStem: 0.7, answerKey: 0.6 };

const escapeHtml = (text: string) =>
  text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

function renderFigure(
  className: 'stem' | 'tile',
  drawing: Drawing,
  scale: number,
  { pictureUris }: RenderContext
) {
  const width = ((drawing.width + 2 * STROKE_MARGIN) * scale).toFixed(2);
  const svg = svgMarkup(drawing, {
    pictureHref: (name) => pictureUris.get(name)!,
    margin: STROKE_MARGIN,
  });
  return `<div class="${className}" style="width: ${width}px">${svg}</div>`;
}

/** A stem and its options share one scale, because size can be the rule. */
function chooseLayout(stem: StemLayout | null) {
  if (!stem) return { scale: SCALES.withoutStem, direction: 'column' };
  const fitsBesideOptions = stem.height >= 2 * TILE && stem.width <= 5.2 * TILE;
  return { scale: SCALES.withStem, direction: fitsBesideOptions ? 'row' : 'column' };
}

function renderQuestion(question: Question, index: number, context: RenderContext) {
  const stem = question.stemImage ? layOutStem(question.stemImage) : null;
  const { scale, direction } = chooseLayout(stem);
  const options = question.options.map(({ image }, optionIndex) => {
    return `<figure>${renderFigure('tile', tileDrawing(image), scale, context)}
      <figcaption><b>${OPTION_LETTERS[optionIndex]}</b></figcaption>
    </figure>`;
  });
  return `<section data-question="${question.id}">
    <h2>${index + 1}. ${escapeHtml(promptOf(question, context.language))}</h2>
    <div class="board ${direction}">
      ${stem ? renderFigure('stem', stemDrawing(stem, question.area), scale, context) : ''}
      <div class="options" data-count="${options.length}">${options.join('')}</div>
    </div>
  </section>`;
}

function renderAnswer(question: Question, index: number, context: RenderContext) {
  const correctOption = keyOf(question);
  return `<section><div class="answer">
    <b>${index + 1}. ${OPTION_LETTERS[question.options.indexOf(correctOption)]}</b>
    ${renderFigure('tile', tileDrawing(correctOption.image), SCALES.answerKey, context)}
    <p>${escapeHtml(explanationOf(question, context.language))}</p>
  </div></section>`;
}

/** Renders a self-contained document: the questions, then the answer key from a new page. */
export function renderWorksheet(worksheet: Worksheet, pictureUris: Map<string, string>): string {
  const { grade, area, skill, language, code, questions } = worksheet;
  const context = { language, pictureUris };
  const common = commonStrings[language];
  const strings = worksheetStrings[language];
  const topic = skill ? skillWording(area, skill).name[language] : common.areas[area];
  const subject = escapeHtml(`${common.grade(grade)} · ${topic}`);
  const title = `Ponderoo · ${strings.sheetCode(code)}`;
  const renderHeader = (heading: string, subheading: string) =>
    `<header><div><h1>${heading}</h1><span>${title}</span></div><p>${subheading}</p></header>`;

  return `<!DOCTYPE html><html lang="${language}">
    <head><meta charset="utf-8"><title>${title}</title><style>${WORKSHEET_CSS}</style></head>
    <body>
      <main>
        ${renderHeader(subject, strings.instruction)}
        ${questions.map((question, index) => renderQuestion(question, index, context)).join('')}
      </main>
      <aside class="key">
        ${renderHeader(strings.answerKey, subject)}
        ${questions.map((question, index) => renderAnswer(question, index, context)).join('')}
      </aside>
    </body></html>`;
}
