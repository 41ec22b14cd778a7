import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { inChunks } from '@/services/collections';
import { chosenAreas } from '../areas';
import { readShipped } from '../engine/files';
import { reviewRecord, writeImages } from '../review/export';
import { sheetPage } from '../review/sheets';
import { failOn } from './failOn';

const SHEET_LENGTH = 20;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { area: { type: 'string' }, ids: { type: 'string' } },
});

async function review(folder: string) {
  const ids = values.ids ? new Set(readFileSync(values.ids, 'utf8').split(/\s+/)) : null;
  // Ids are hashes, so their order keeps the questions of one group apart.
  const questions = chosenAreas(values.area)
    .flatMap(readShipped)
    .filter(({ id }) => ids?.has(id) ?? true)
    .sort(
      (a, b) =>
        AREAS.indexOf(a.area) - AREAS.indexOf(b.area) ||
        GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade) ||
        a.id.localeCompare(b.id)
    );

  await writeImages(folder, questions);
  writeFileSync(
    join(folder, 'questions.json'),
    JSON.stringify(questions.map(reviewRecord), null, 1)
  );
  for (const set of ['blind', 'keyed']) {
    mkdirSync(join(folder, set), { recursive: true });
    inChunks(questions, SHEET_LENGTH).forEach((sheet, at) => {
      const page = sheetPage(sheet, at * SHEET_LENGTH + 1, set === 'keyed');
      writeFileSync(join(folder, set, `${String(at + 1).padStart(3, '0')}.html`), page);
    });
  }
  console.log(`Wrote ${questions.length} questions to ${folder}`);
}

const [folder] = positionals;
if (folder) void review(resolve(process.env.INIT_CWD ?? '.', folder));
else failOn(['Usage: npm run bank:review -- DIR [--area AREA] [--ids FILE]']);
