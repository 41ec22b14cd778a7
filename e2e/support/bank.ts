import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Question } from '../../src/services/bank/question';

const FOLDER = join(__dirname, '../../assets/bank');

export const shippedQuestions: Question[] = readdirSync(FOLDER).flatMap((file) =>
  JSON.parse(readFileSync(join(FOLDER, file), 'utf8'))
);

export const questionById = new Map(shippedQuestions.map((question) => [question.id, question]));
