import pictureManifest from '@assets/pictures/manifest.json';
import { inChunks, upTo } from '../collections';
import { pause } from '../waiting';
import { questionSchema, type Question } from './schema';
import type { Bank } from './shelves';
import { AREAS, FORM_LENGTH, FORMS, GRADES, type Area, type Grade } from './vocabulary';

/** Few enough questions that a tap never waits long behind one slice. */
const SLICE = 120;

const bundledPictures = new Set(pictureManifest);

const picturesIn = (image: string) => /^(?:pic|pair):(.*)/.exec(image)?.[1]?.split('+') ?? [];

function demand(holds: boolean, fault: string): asserts holds {
  if (!holds) throw new Error(fault);
}

function checkQuestion(entry: unknown, grade: Grade, area: Area, ids: Set<string>) {
  const { id, options, ...question } = questionSchema.parse(entry);
  const optionIds = new Set(options.map((option) => option.id));
  demand(question.grade === grade && question.area === area, `${id} is in the wrong file`);
  // An id hashes a question's content, so unique ids also keep the pools and forms disjoint.
  demand(!ids.has(id), `${id} appears twice`);
  demand(optionIds.size === options.length, `${id} repeats an option`);
  demand(optionIds.has(question.correctOptionId), `${id} has no key among its options`);
  demand((question.pool === 'daily') === (question.formPosition === null), `${id} is misplaced`);
  demand(
    options.every(({ image }) => picturesIn(image).every((name) => bundledPictures.has(name))),
    `${id} lacks a picture`
  );
  ids.add(id);
}

function checkPools(shelf: Question[], name: string) {
  const whole = upTo(FORM_LENGTH)
    .map((at) => at + 1)
    .join();
  for (const form of FORMS) {
    const positions = shelf.filter(({ pool }) => pool === `form${form}`).map((q) => q.formPosition);
    demand(positions.join() === whole, `Form ${form} of ${name} is not whole`);
  }
  demand(
    shelf.some(({ pool }) => pool === 'daily'),
    `${name} has no daily questions`
  );
}

/** Loads and checks every file, yielding between slices. It throws at the first fault. */
export async function validateBank(loadFile: (name: string) => Promise<unknown>): Promise<Bank> {
  const shelves = new Map<string, Question[]>();
  const ids = new Set<string>();
  for (const grade of GRADES) {
    for (const area of AREAS) {
      const name = `${grade}-${area}`;
      const entries = await loadFile(name);
      demand(Array.isArray(entries), `${name} is not a list`);
      for (const slice of inChunks(entries, SLICE)) {
        await pause(0);
        for (const entry of slice) checkQuestion(entry, grade, area, ids);
      }
      // The file's own objects are kept: the schema's copies would double the memory in use.
      checkPools(entries, name);
      shelves.set(name, entries);
    }
  }
  return (grade, area) => shelves.get(`${grade}-${area}`)!;
}
