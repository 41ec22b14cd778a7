import { LANGUAGES, type Language } from '@/i18n/language';
import type { Step } from '@/services/bank/question';
import { distinct, upTo } from '@/services/collections';
import { cellsOf, highlight, readHighlights, together } from '@/services/figures/highlights';
import type { Figure } from '@/services/figures/nonverbal/figure';
import { wordSentence } from '@/services/wording';
import { readPhrase } from '@/services/wording/phrase';
import type { Draft } from '../../engine/types';
import { besideGap } from './layouts';
import { say } from './phrases';
import { imageOf, subjectOf, type Stem } from './stem';
import type { Board, Strand } from './types';

const PROMPTS = {
  grid: { en: 'Which picture goes in the empty box?', es: '¿Qué dibujo va en la casilla vacía?' },
  panel: { en: 'Which piece completes the picture?', es: '¿Qué pieza completa el dibujo?' },
};

/** How many characters a step and an explanation have room for. */
const ROOM = { step: 72, explanation: 135 };

const spoken = (phrases: string[], language: Language) =>
  phrases.map((phrase) => wordSentence('nonverbal', phrase, language)).join(' ');

const fitsIn = (room: number, phrases: string[]) =>
  LANGUAGES.every((language) => spoken(phrases, language).length <= room);

const step = (phrase: string, lit: number[], marks: string[] = []): Step => ({
  say: phrase,
  show: together(highlight.light(...lit), ...marks),
});

const isOneOfEach = (phrase: string) => readPhrase(phrase).key === 'oneOfEach';

/** The whole lines that show a rule at work. A row or a panel shows it around the gap instead. */
const exampleLines = ({ stem, lines, line }: Board) =>
  stem === 'panel' ? [] : upTo(lines.length).filter((other) => other !== line);

/** Keeps the marks that touch `gapIndex`, and the tags that have the same label as its tag. */
function filterMarksToGap(marks: string[], gapIndex: number): string[] {
  const highlights = marks.flatMap(readHighlights);
  const gapLabels = highlights.flatMap((mark) =>
    mark.kind === 'tag' && mark.cell === gapIndex ? [mark.label] : []
  );
  return marks.filter((_, index) => {
    const mark = highlights[index]!;
    return mark.kind === 'tag' ? gapLabels.includes(mark.label) : cellsOf(mark).includes(gapIndex);
  });
}

/** One step for each rule, each on another line so that the steps look different. */
function ruleSteps({ board, figures, strands }: Stem): Step[] {
  const taught = strands.filter(({ load }) => load > 0);
  const lines = [...exampleLines(board), board.line];
  const usedHighlights = new Set<string>();
  return taught.map(({ tell, marks, lit }, index) => {
    const line = lit ? board.line : lines[index % lines.length]!;
    const cells = board.lines[line]!;
    const subject = subjectOf(cells.map((cell) => figures[cell]!));
    const marked = taught.length === 1 ? [line] : distinct([line, board.line]);
    const lineMarks = marked.flatMap(marks);
    const fullStep = step(tell(subject), lit ?? cells, lineMarks);
    // In a single row, two rules can have identical highlights.
    if (usedHighlights.has(fullStep.show)) {
      return step(fullStep.say, [board.gap], filterMarksToGap(lineMarks, board.gap));
    }
    usedHighlights.add(fullStep.show);
    return fullStep;
  });
}

/** A lone rule has room to be shown twice: in a whole line, and then in the gap's. */
function shownTwice(rule: Step, { board, strands }: Stem, example: number): Step[] {
  const { trait, marks } = strands.find(({ load }) => load > 0)!;
  const [first = 0, second = 0] = board.lines[example]!;
  const compares = trait === 'parts' && readPhrase(rule.say).key !== 'overlay';
  const again = isOneOfEach(rule.say) ? say('lacks') : say('again', board.way);
  return [
    ...(compares ? [step(say('stack'), [first, second], [highlight.slide(first, second)])] : []),
    rule,
    step(again, board.lines[board.line]!, marks(board.line)),
  ];
}

function hintFor(board: Board, example: number | undefined): Step {
  if (example !== undefined) return step(say('lookAt', board.way), board.lines[example]!);
  if (board.stem === 'panel') return step(say('lookAround'), besideGap(board));
  return step(
    say('lookAlong'),
    board.lines.flat().filter((cell) => cell !== board.gap)
  );
}

/** Several one-of-each rules fit the explanation's panel only as one sentence. */
function condensed(phrases: string[]): string[] {
  const letters = phrases.filter(isOneOfEach).map((phrase) => readPhrase(phrase).values[0]!);
  if (letters.length === 0 || (letters.length === 1 && phrases.length < 3)) return phrases;
  return [...phrases.filter((phrase) => !isOneOfEach(phrase)), say('noRepeats', ...letters)];
}

/** The explanation's rule phrases. Their subject is the gap's own shape, which is named once. */
function getRulePhrases({ board, figures, strands }: Stem): string[] {
  const subject = subjectOf(board.lines[board.line]!.map((cell) => figures[cell]!));
  const taught = strands.filter(({ load }) => load > 0);
  const namesSubject = (strand?: Strand) => strand?.tell(subject) !== strand?.tell('');
  return condensed(
    taught.map(({ tell }, at) => tell(namesSubject(taught[at - 1]) ? `${subject}&` : subject))
  );
}

function answerPhrase(key: Figure, options: Figure[], board: Board): string {
  const telling = (trait: 'fill' | 'size' | 'inner') =>
    options.some((option) => option[trait] !== key[trait]) ? key[trait] : 0;
  const named = imageOf({
    ...key,
    fill: telling('fill'),
    size: telling('size'),
    inner: telling('inner'),
  });
  return say(board.stem === 'grid' && board.place === 0 ? 'answerFirst' : 'answer', named);
}

export function lessonFor(
  stem: Stem,
  options: Figure[]
): Pick<Draft, 'prompt' | 'explanation' | 'steps' | 'hint'> {
  const { board } = stem;
  const [example] = exampleLines(board);
  const rules = ruleSteps(stem);
  const lone = rules.length === 1 ? rules[0] : undefined;
  const walk = lone && example !== undefined ? shownTwice(lone, stem, example) : rules;
  // The key is on show by then, so where words run short it is pointed at instead of described.
  const key = stem.figures[board.gap]!;
  const described = answerPhrase(key, options, board);
  const pointed = say('fits', key.kind === 'shape' && key.count < 2 ? key.shape : 0);
  const answer = fitsIn(ROOM.step, [described]) ? described : pointed;
  const rulePhrases = getRulePhrases(stem);
  const explanation =
    [described, pointed]
      .map((ending) => [...rulePhrases, ending])
      .find((phrases) => fitsIn(ROOM.explanation, phrases)) ?? rulePhrases;
  return {
    prompt: PROMPTS[board.stem],
    explanation: { en: spoken(explanation, 'en'), es: spoken(explanation, 'es') },
    steps: [...walk, { say: answer, show: highlight.answer() }],
    hint: hintFor(board, example),
  };
}
