import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Question } from '@/services/bank/question';
import { GRADES, type Area, type Grade } from '@/services/bank/vocabulary';

export const ASSETS = join(__dirname, '../../assets');

export const shelfPath = (grade: Grade, area: Area) =>
  join(ASSETS, 'bank', `${grade}-${area}.json`);

export const picturePath = (name: string) => join(ASSETS, 'pictures', `${name}.webp`);

/** One question a line, so that a diff shows which questions changed. */
export const shelfText = (questions: Question[]) =>
  `[\n${questions.map((question) => JSON.stringify(question)).join(',\n')}\n]\n`;

export const readShipped = (area: Area): Question[] =>
  GRADES.flatMap((grade) => JSON.parse(readFileSync(shelfPath(grade, area), 'utf8')) as Question[]);
