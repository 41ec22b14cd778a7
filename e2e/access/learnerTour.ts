import { commonStrings } from '../../src/i18n/common';
import { homeStrings } from '../../src/i18n/home';
import { learnerStrings } from '../../src/i18n/learners';
import { parentAreaStrings } from '../../src/i18n/parentArea';
import { playerStrings } from '../../src/i18n/player';
import { resultsStrings } from '../../src/i18n/results';
import { setupStrings } from '../../src/i18n/setup';
import { AREAS } from '../../src/services/bank/vocabulary';
import { LONG_NAME, type Tour } from './tour';

/** Starts on a fresh install, and ends on the new learner's Home. */
async function visitFirstRun({ family, language, inspectScreen }: Tour) {
  const common = commonStrings[language];
  const home = homeStrings[language];
  const form = learnerStrings[language];
  await inspectScreen('First run', home.addLearner);

  await family.tap(common.parentArea);
  await inspectScreen('Parent Check', family.part('problem'));
  await family.passParentCheck();
  await family.tap(parentAreaStrings[language].reports);
  await inspectScreen('Reports without learners', family.text(form.none));

  await family.tap(home.addLearner);
  await family.tap(form.save);
  await inspectScreen('Learner form with an error', family.text(form.nameProblems.blank));
  await family.page.getByRole('textbox').fill(LONG_NAME);
  await family.tap(family.radio(common.grade('4')));
  await family.back();
  await inspectScreen('Discard dialog', form.keepEditing);
  await family.tap(form.keepEditing);
  await family.tap(form.save);
  await inspectScreen('Reports without sessions', family.text(common.unofficial));

  await family.back(2);
  await family.tap(LONG_NAME);
  await inspectScreen('Home', family.text(home.today(0)));
}

/** Starts and ends on Home. */
async function visitPractice({ family, language, inspectScreen }: Tour) {
  const common = commonStrings[language];
  const player = playerStrings[language];
  const setup = setupStrings[language];
  await family.tap(common.practice);
  await inspectScreen('Practice setup', family.part('skills'));
  await family.back();

  for (const area of AREAS) {
    await family.tap(common.areas[area]);
    await family.part('step').waitFor();
    while (await family.button(setup.skip).isVisible()) await family.advanceClock(2000);
    await inspectScreen(`Demonstration, ${area}`, setup.myTurn);
    await family.tap(setup.myTurn);
    await family.tap(player.hint);
    await inspectScreen(`Player, ${area}, with a hint`, family.part('hint'));
    await family.answer(false);
    await inspectScreen(`Player, ${area}, answered`, player.next);
    await family.quitSession();
  }
}

/** Starts and ends in the Player. */
async function visitSessionDialogs({ family, language, inspectScreen }: Tour) {
  const common = commonStrings[language];
  const home = homeStrings[language];
  const player = playerStrings[language];
  await family.tap(player.leave);
  await inspectScreen('Leave dialog', player.saveForLater);
  await family.tap(player.quit);
  await inspectScreen('Quit dialog', player.confirmQuit);
  for (const label of [player.keepGoing, player.leave, player.saveForLater]) {
    await family.tap(label);
  }
  await inspectScreen('Home with an open session', home.continueSession);
  await family.tap(common.sessionTypes.quick);
  await inspectScreen('Open session dialog', home.quitAndStart);
  await family.tap(family.button(home.continueSession));
}

/** Starts on Home, and ends on Results. */
async function visitRehearsal(tour: Tour) {
  const { family, language, inspectScreen } = tour;
  const common = commonStrings[language];
  const player = playerStrings[language];
  await family.startRehearsal('all', 'A');
  await family.answer(false);
  await family.tap(family.page.getByRole('checkbox', { name: player.mark }));
  await inspectScreen('Player, rehearsal, answered', player.next);
  await visitSessionDialogs(tour);

  await family.tap(player.finish);
  await inspectScreen('Finish dialog', player.confirmFinish);
  await family.tap(player.confirmFinish);
  await family.tap(player.continue);
  await inspectScreen('Player, rehearsal, unanswered', family.part('stem'));
  await family.finishBattery();
  await inspectScreen('Break', family.text(player.upNext(common.areas.quantitative)));
  await family.tap(player.continue);
  await family.finishBattery();
}

async function visitResults({ family, language, inspectScreen }: Tour) {
  const results = resultsStrings[language];
  await inspectScreen('Results', family.part('score'));
  await family.tap(results.review);
  await inspectScreen('Review', family.text(results.outcomes.blank));
  await family.back();
  await family.tap(results.newSticker);
  await inspectScreen('Stickers', family.part('sticker'));
  await family.back();
  await family.tap(results.done);
  await family.tap(commonStrings[language].sessionTypes.rehearsal);
  await inspectScreen('Rehearsal chooser', family.text(setupStrings[language].taken));
}

export async function visitLearnerScreens(tour: Tour) {
  await tour.launchApp('voice=recording');
  await visitFirstRun(tour);
  await visitPractice(tour);
  await visitRehearsal(tour);
  await visitResults(tour);
}
