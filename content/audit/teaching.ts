import { LANGUAGES, type Language } from '@/i18n/language';
import { explanationOf, promptOf, type Question, type Step } from '@/services/bank/question';
import { describeStem, describeTile, layOutStem } from '@/services/figures';
import { cellsOf, readHighlights } from '@/services/figures/highlights';
import { letteringWidth } from '@/services/figures/lettering';
import { GAP } from '@/services/figures/types';
import { skillWording, wordSentence, wordSlip } from '@/services/wording';

/** The largest stem that leaves a small phone room for options of a thumb's size. */
const STEM_LIMIT = { width: 640, height: 330 };

function textsOf(question: Question, language: Language): string[] {
  const { area, stemImage, options, steps, hint } = question;
  return [
    promptOf(question, language),
    explanationOf(question, language),
    skillWording(area, question.skill).name[language],
    ...(stemImage ? [describeStem(stemImage, language)] : []),
    ...options.map(({ image }) => describeTile(image, language)),
    ...options.flatMap(({ slip }) => (slip ? [wordSlip(area, slip, language)] : [])),
    ...[...steps, hint].map(({ say }) => wordSentence(area, say, language)),
  ];
}

function stemFaults(stem: string): string[] {
  const { width, height, cells } = layOutStem(stem);
  return [
    ...(cells.filter(({ image }) => image === GAP).length === 1 ? [] : ['the stem needs one gap']),
    ...(width > STEM_LIMIT.width || height > STEM_LIMIT.height ? ['the stem is too large'] : []),
  ];
}

function pointsAtNothing({ stemImage, options }: Question, { show }: Step): boolean {
  const cells = stemImage ? layOutStem(stemImage).cells : [];
  return readHighlights(show).some(
    (mark) =>
      cellsOf(mark).some((index) => !cells[index]) ||
      ('label' in mark && mark.label !== '' && letteringWidth(mark.label, 1) === 0) ||
      ('from' in mark && mark.kind !== 'hop' && !cells[mark.from]?.image) ||
      (mark.kind === 'ring' &&
        mark.images.some((image) => !options.some((option) => option.image === image)))
  );
}

/** A hint may not touch single options, fill the gap, or carry a figure or a label into it. */
function hintGivesKey({ stemImage, hint }: Question): boolean {
  const gap = stemImage ? layOutStem(stemImage).cells.findIndex(({ image }) => image === GAP) : -1;
  return readHighlights(hint.show).some((mark) => {
    if (mark.kind === 'answer' || mark.kind === 'ring') return true;
    const onlyPoints = mark.kind === 'light' || (mark.kind === 'hop' && mark.label === '');
    return !onlyPoints && cellsOf(mark).includes(gap);
  });
}

/** Why a question could not be shown, worded or taught, in either language. */
export function teachingFaults(question: Question): string[] {
  const { stemImage, options, correctOptionId, steps, hint } = question;
  const showsAnswer = ({ show }: Step) =>
    readHighlights(show).some(({ kind }) => kind === 'answer');
  return [
    ...(stemImage ? stemFaults(stemImage) : []),
    ...LANGUAGES.flatMap((language) => textsOf(question, language))
      .filter((text) => /^\s*$|undefined|NaN|\[object| {2}/.test(text))
      .map((text) => `broken text "${text}"`),
    ...options
      .filter(({ id, slip }) => (id === correctOptionId) !== (slip === undefined))
      .map(({ id }) => `option ${id}: every wrong option has a slip, and the key has none`),
    ...[...steps, hint]
      .filter((step) => pointsAtNothing(question, step))
      .map(({ show }) => `"${show}" points at nothing`),
    ...(steps.slice(-1).some(showsAnswer) ? [] : ['the last step does not show the answer']),
    ...(new Set(steps.map(({ show }) => show)).size < steps.length
      ? ['two steps have identical highlights']
      : []),
    ...(hintGivesKey(question) ? ['the hint singles out the key'] : []),
  ];
}
