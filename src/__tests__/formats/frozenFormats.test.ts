import { pictureFiles } from '@assets/pictures';
import { LANGUAGES } from '@/i18n/language';
import { distinct, upTo } from '@/services/collections';
import { describeStem, describeTile, drawTile, layOutStem } from '@/services/figures';
import { stemDrawing } from '@/services/figures/drawing';
import { readHighlights } from '@/services/figures/highlights';
import { signsFor } from '@/services/figures/signs';
import { AVATARS } from '@/services/learners';
import { batteryOf, isAnswered, isOpen } from '@/services/session/reading';
import { MIGRATIONS } from '@/services/storage/migrations';
import { skillWording, wordHabit, wordSentence, wordSlip } from '@/services/wording';
import { memoryDatabase } from '../support/memoryDatabase';
import { StoreDriver } from '../support/StoreDriver';
import { testDevice } from '../support/testDevice';
import { listPictures } from './coveringQuestions';
import { readContents, readFixture } from './fixtureFiles';

const INVALID_OUTPUT = /^(\[\])?$|undefined|NaN|Infinity|\[object/;

function drawQuestion({ area, stemImage, options, steps, hint }) {
  const highlights = [...steps, hint].flatMap(({ show }) => readHighlights(show));
  const tiles = options.map(({ image }) => drawTile(image));
  if (!stemImage) return tiles;
  const layout = layOutStem(stemImage);
  return [...tiles, stemDrawing(layout, area), signsFor(layout.cells, highlights, area)];
}

function wordQuestion({ area, skill, stemImage, options, steps, hint }, language) {
  const slips = options.flatMap(({ slip }) => slip ?? []);
  return [
    skillWording(area, skill).name[language],
    ...(stemImage ? [describeStem(stemImage, language)] : []),
    ...options.map(({ image }) => describeTile(image, language)),
    ...[...steps, hint].map(({ say }) => wordSentence(area, say, language)),
    ...slips.flatMap((slip) => [wordSlip(area, slip, language), wordHabit(area, slip, language)]),
  ];
}

async function completeSession(driver) {
  while (isOpen(driver.session)) {
    await driver.state.send({ type: 'endBreak' });
    const blankItems = batteryOf(driver.session).filter((item) => !isAnswered(item));
    for (const { order } of blankItems) await driver.answerQuestion(order, true);
    await driver.finishBattery();
  }
}

// A new migration fails here until freezeDatabase.ts has written its fixture.
describe.each(upTo(MIGRATIONS.length).map((index) => index + 1))(
  'a format %i database',
  (format) => {
    const { bytes, contents: expected } = readFixture(format);
    const questions = expected.sessions.flatMap(({ items }) =>
      items.map(({ question }) => question)
    );

    async function launchFixture(learnerId = expected.learners[0].id) {
      const driver = new StoreDriver(testDevice({ database: memoryDatabase(bytes) }));
      driver.learnerId = learnerId;
      await driver.restart();
      return driver;
    }

    test('has every type and status of session', () => {
      const listValues = (field) =>
        distinct(expected.sessions.map((session) => session[field])).sort();

      expect(listValues('type')).toEqual(['practice', 'quick', 'rehearsal', 'retry']);
      expect(listValues('status')).toEqual(['abandoned', 'completed', 'inProgress', 'onBreak']);
    });

    test('opens with all its settings, learners, sessions, mistakes and reports', async () => {
      const driver = await launchFixture();

      expect(await driver.state.read(readContents)).toMatchObject(expected);
    });

    test('refers only to pictures and avatars that are still shipped', () => {
      expect(questions.flatMap(listPictures).filter((name) => !(name in pictureFiles))).toEqual([]);
      expect(expected.learners.filter(({ avatar }) => !AVATARS.includes(avatar))).toEqual([]);
    });

    test('draws every figure and highlight', () => {
      const drawings = questions.flatMap(drawQuestion).map((drawing) => JSON.stringify(drawing));

      expect(drawings.filter((drawing) => INVALID_OUTPUT.test(drawing))).toEqual([]);
    });

    test.each(LANGUAGES)('words every question in %s', (language) => {
      const texts = questions.flatMap((question) => wordQuestion(question, language));

      expect(texts.filter((text) => INVALID_OUTPUT.test(text))).toEqual([]);
    });

    test.each(expected.sessions.filter(isOpen))(
      'resumes its $status $type session, and completes it with the earlier answers',
      async ({ profileId, items }) => {
        const driver = await launchFixture(profileId);

        driver.state.resumeSession(await driver.readOpenSession());
        await completeSession(driver);

        expect(await driver.readSession()).toMatchObject({
          status: 'completed',
          items: items.map(({ selectedOptionId, question, marked, correct }) => ({
            // Blanks in a closed battery are already judged, so they stay blank.
            selectedOptionId:
              selectedOptionId ?? (correct === null ? question.correctOptionId : null),
            marked,
          })),
        });
      }
    );

    test('retries its oldest mistakes', async () => {
      const driver = await launchFixture();

      const retried = await driver.playSession({ type: 'retry' });

      expect(retried).toMatchObject(expected.openMistakes[0].slice(0, 10));
    });
  }
);
