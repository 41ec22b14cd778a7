import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { composeWorksheet, getWorksheetPool } from '@/services/worksheets/compose';
import { renderWorksheet } from '@/services/worksheets/html';
import { printWorksheet } from '@/services/worksheets/print';
import { shippedBank } from '../support/shippedBank';
import { testDevice } from '../support/testDevice';

const DEFAULT_OPTIONS = {
  grade: '2',
  area: 'quantitative',
  skill: null,
  language: 'en',
  questionCount: 10,
};
const GRADE_AREA_PAIRS = GRADES.flatMap((grade) => AREAS.map((area) => [grade, area]));

const createWorksheet = (overrides = {}, seed = 'seed') =>
  composeWorksheet(shippedBank, { ...DEFAULT_OPTIONS, ...overrides }, seed);

function renderParts(worksheet) {
  const [questionsHtml, keyHtml] = renderWorksheet(worksheet, new Map()).split('</main>');
  return { questionsHtml, keyHtml };
}

const findAll = (html, pattern) => [...html.matchAll(pattern)].map((match) => match[1]);

describe('question selection', () => {
  test.each(GRADE_AREA_PAIRS)('grade %s %s gives 20 dissimilar daily questions', (grade, area) => {
    const { questions } = createWorksheet({ grade, area, questionCount: 20 });
    expect(questions).toMatchObject(Array(20).fill({ grade, area, pool: 'daily' }));
    expect(distinct(questions.map(({ similarGroup }) => similarGroup))).toHaveLength(20);
  });

  test('a skill worksheet has distinct questions of that skill only', () => {
    const [{ skill }] = getWorksheetPool(shippedBank, DEFAULT_OPTIONS);
    expect(distinct(createWorksheet({ skill }).questions)).toMatchObject(Array(10).fill({ skill }));
  });

  test('a pool smaller than questionCount is printed once', () => {
    const pool = getWorksheetPool(shippedBank, DEFAULT_OPTIONS).slice(0, 7);
    const { questions } = composeWorksheet(() => pool, DEFAULT_OPTIONS, 'seed');
    expect(questions.map(({ id }) => id).sort()).toEqual(pool.map(({ id }) => id).sort());
  });

  test('another seed selects other questions', () => {
    expect(createWorksheet({}, 'a').questions).not.toEqual(createWorksheet({}, 'b').questions);
  });
});

describe('HTML', () => {
  test('the answer key gives the letter of each correct option', () => {
    const worksheet = createWorksheet({ questionCount: 20 });
    const expected = worksheet.questions.map(({ options, correctOptionId }, index) => {
      const letter = 'ABCDE'[options.findIndex(({ id }) => id === correctOptionId)];
      return `${index + 1}. ${letter}`;
    });
    expect(findAll(renderParts(worksheet).keyHtml, /<b>(.*?)<\/b>/g)).toEqual(expected);
  });

  test.each([
    ['en', 'promptEn'],
    ['es', 'promptEs'],
  ])('language %s prints %s', (language, field) => {
    const worksheet = createWorksheet({ language });
    expect(findAll(renderParts(worksheet).questionsHtml, /<h2>\d+\. (.*?)<\/h2>/g)).toEqual(
      worksheet.questions.map((question) => question[field])
    );
  });

  test.each([
    ['en', 'explanationEn'],
    ['es', 'explanationEs'],
  ])('language %s prints %s in the answer key only', (language, field) => {
    const worksheet = createWorksheet({ language });
    const { questionsHtml, keyHtml } = renderParts(worksheet);
    for (const question of worksheet.questions) {
      expect(keyHtml).toContain(question[field]);
      expect(questionsHtml).not.toContain(question[field]);
    }
  });

  test('markup in question text is escaped', () => {
    const worksheet = createWorksheet();
    const questions = [{ ...worksheet.questions[0], promptEn: '<i>1 & 2</i>' }];
    expect(renderParts({ ...worksheet, questions }).questionsHtml).toContain(
      '&#60;i&#62;1 &#38; 2&#60;/i&#62;'
    );
  });

  test.each(GRADE_AREA_PAIRS)(
    'grade %s %s references only embedded images',
    async (grade, area) => {
      const { printer } = testDevice();
      await printWorksheet(printer, createWorksheet({ grade, area, questionCount: 20 }));
      const urls = findAll(printer.print.mock.calls[0][0], /(?:href|src)="(.*?)"/g);
      expect(distinct(urls)).toEqual(area === 'verbal' ? ['data:image/webp;base64,'] : []);
    }
  );
});

test('verbal options are captioned with their letter only, never their name', () => {
  const { questionsHtml } = renderParts(createWorksheet({ area: 'verbal' }));
  const captions = findAll(questionsHtml, /<figcaption>(.*?)<\/figcaption>/g);
  expect(distinct(captions)).toEqual([...'ABCDE'].map((letter) => `<b>${letter}</b>`));
});
