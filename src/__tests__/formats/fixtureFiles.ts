import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { GRADES } from '@/services/bank/vocabulary';
import { readLearners, readSettings } from '@/services/storage/household';
import { readOpenMistakes } from '@/services/storage/mistakes';
import { readSession } from '@/services/storage/sessions';
import { readSkillTallies } from '@/services/storage/tallies';

// A fixture is a database file and, as JSON, what the version that wrote it read back from it.

const NO_LIMIT = -1;

const getFixturePath = (format, extension) =>
  join(__dirname, 'fixtures', `format-${format}.${extension}.gz`);

export function readFixture(format) {
  const readPart = (extension) => gunzipSync(readFileSync(getFixturePath(format, extension)));
  return { bytes: readPart('db'), contents: JSON.parse(readPart('json').toString()) };
}

/** Throws EEXIST if the fixture exists and `overwrite` is false. */
export function writeFixture(format, { bytes, contents }, overwrite) {
  const writePart = (extension, data) =>
    writeFileSync(getFixturePath(format, extension), gzipSync(data), {
      flag: overwrite ? 'w' : 'wx',
    });
  writePart('db', bytes);
  writePart('json', JSON.stringify(contents));
}

/** Reads a household's data through the app's own storage functions. */
export async function readContents(sql) {
  const learners = await readLearners(sql);
  const sessionRows = await sql.all('SELECT id FROM sessions ORDER BY profileId, ordinal');
  const readTallies = ({ id }) => GRADES.map((grade) => readSkillTallies(sql, id, grade));
  return {
    settings: await readSettings(sql),
    learners,
    sessions: await Promise.all(sessionRows.map(({ id }) => readSession(sql, id))),
    openMistakes: await Promise.all(learners.map(({ id }) => readOpenMistakes(sql, id, NO_LIMIT))),
    skillTallies: await Promise.all(learners.flatMap(readTallies)),
  };
}
