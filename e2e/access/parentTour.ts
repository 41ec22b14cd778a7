import { commonStrings } from '../../src/i18n/common';
import { historyStrings } from '../../src/i18n/history';
import { learnerStrings } from '../../src/i18n/learners';
import { parentAreaStrings } from '../../src/i18n/parentArea';
import { parentCheckStrings } from '../../src/i18n/parentCheck';
import { parentPinStrings } from '../../src/i18n/parentPin';
import { planStrings } from '../../src/i18n/plan';
import { settingsStrings } from '../../src/i18n/settings';
import { suggestionStrings } from '../../src/i18n/suggestion';
import { troubleStrings } from '../../src/i18n/trouble';
import { worksheetStrings } from '../../src/i18n/worksheets';
import { LONG_NAME, type Tour } from './tour';

const PIN = '0427';
const LOCKOUT_FAILURE_COUNT = 3;

/** Renames a sample learner to `LONG_NAME`. Like the next three, it starts in the Parent Area. */
async function visitProfiles({ family, language, inspectScreen }: Tour) {
  const { profiles } = parentAreaStrings[language];
  const form = learnerStrings[language];
  const { tryAgain } = troubleStrings[language];
  await inspectScreen('Parent Area', profiles);
  await family.tap(profiles);
  await family.tap('Sofía');
  await family.page.getByRole('textbox').fill(LONG_NAME);
  await family.page.evaluate('faults.active = "diskFull"');
  await family.tap(form.save);
  await inspectScreen('Failed write dialog', tryAgain);
  await family.page.evaluate('faults.active = "none"');
  await family.tap(tryAgain);
  await inspectScreen('Profiles', LONG_NAME);

  await family.tap(LONG_NAME);
  await family.tap(form.remove);
  await inspectScreen('Delete dialog', form.confirmRemove);
  await family.tap(commonStrings[language].cancel);
  await family.back(2);
}

async function visitReports({ family, language, inspectScreen }: Tour) {
  const { reports, history } = parentAreaStrings[language];
  await family.tap(reports);
  await family.tap(family.radio(LONG_NAME));
  await inspectScreen('Reports', family.part('weekly-progress'));
  await family.tap(family.part('next-steps').getByTestId('skill-row').first());
  await inspectScreen('Skill page', family.part('skill-result'));
  await family.back(2);

  await family.tap(history);
  await inspectScreen('History', family.part('session-row'));
  await family.tap(family.card(historyStrings[language].rehearsalDetail).first());
  await inspectScreen('Rehearsal detail', family.part('rehearsal-summary'));
  await family.back(2);
}

async function visitTools({ family, language, inspectScreen }: Tour) {
  const { plan, worksheets, settings, about } = parentAreaStrings[language];
  const { nextMonth } = planStrings[language];
  const { testVoice } = settingsStrings[language];
  const { ok } = commonStrings[language];
  await family.tap(plan);
  await inspectScreen('Plan calendar', nextMonth);
  await family.tap(nextMonth);
  await family.tap(family.radio(/ 21\b/));
  await inspectScreen('Plan', family.part('plan-day'));
  await family.back();

  await family.tap(worksheets);
  await inspectScreen('Worksheets', family.radio(worksheetStrings[language].allSkills));
  await family.back();

  await family.tap(settings);
  await inspectScreen('Settings', testVoice);
  await family.tap(testVoice);
  await inspectScreen('No voice dialog', ok);
  await family.tap(ok);
  await family.back();

  await family.tap(about);
  await inspectScreen('About', family.page.getByRole('heading', { name: about }));
  await family.back();
}

/** Ends on the locked Parent Check. */
async function visitPinAndLockout({ family, language, inspectScreen }: Tour) {
  const { cancel, parentArea } = commonStrings[language];
  const pin = parentPinStrings[language];
  const check = parentCheckStrings[language];
  await family.tap(parentAreaStrings[language].pin);
  await family.tap(pin.set);
  await inspectScreen('New PIN', family.text(pin.enterPrompt));
  await family.keyIn(PIN);
  await family.keyIn(PIN);
  await inspectScreen('Parent PIN', pin.remove);
  await family.tap(pin.remove);
  await inspectScreen('Remove PIN dialog', pin.confirmRemove);
  await family.tap(cancel);
  await family.back(2);

  await inspectScreen('Profile Picker', LONG_NAME);
  await family.tap(LONG_NAME);
  await inspectScreen('Home with a plan', family.text(suggestionStrings[language].done.title));
  await family.openParentArea();
  await inspectScreen('Parent Check with a PIN', check.forgotPin);
  await family.tap(check.forgotPin);
  await inspectScreen('Forgot PIN dialog', check.confirmReset);
  await family.tap(cancel);
  await family.back();

  await family.tap(parentArea);
  for (let attempt = 0; attempt < LOCKOUT_FAILURE_COUNT; attempt++) await family.keyIn(1);
  await inspectScreen('Lockout', family.text(/\d+ s\.$/));
}

async function visitErrorScreen({ family, language, launchApp, inspectScreen }: Tour) {
  const { startAfresh, afreshTitle } = troubleStrings[language];
  await family.page.evaluate('faults.corruptDatabase()');
  await launchApp('voice=none');
  await inspectScreen('Damaged database', startAfresh);
  await family.tap(startAfresh);
  await inspectScreen('Parent Check on the error screen', family.part('problem'));
  await family.passParentCheck();
  await family.text(parentCheckStrings[language].pinPrompt).waitFor();
  await family.keyIn(PIN);
  await inspectScreen('Start afresh dialog', family.text(afreshTitle));
}

export async function visitParentScreens(tour: Tour) {
  await tour.launchApp('voice=none&samples=family&fault=none');
  await tour.family.openParentArea();
  await visitProfiles(tour);
  await visitReports(tour);
  await visitTools(tour);
  await visitPinAndLockout(tour);
  await visitErrorScreen(tour);
}
