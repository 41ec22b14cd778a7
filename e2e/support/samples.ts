import type { Family } from './family';
import { readSampleSessions } from './recount';

/** Selects the learner `name` on the open parent screen, and returns their raw sessions. */
export async function selectSampleLearner(family: Family, name: string) {
  await family.tap(family.radio(name));
  return readSampleSessions(family.page, name);
}

/** Seeds the six-week sample family and opens a `section` of the Parent Area. */
export async function openSampleSection(family: Family, section: string) {
  await family.open('samples=family&voice=recording');
  await family.openParentArea(section);
}
