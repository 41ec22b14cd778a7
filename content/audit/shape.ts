import type { Question } from '@/services/bank/question';
import { DIFFICULTIES, FORM_LENGTH, type Area, type Grade } from '@/services/bank/vocabulary';
import { distinct, groupBy } from '@/services/collections';
import { identityOf } from '../engine/identity';

const LEAST_SKILLS = 4;

const floorsFor = (area: Area, grade: Grade) =>
  area === 'verbal' || grade === 'K' ? { daily: 160, groups: 40 } : { daily: 240, groups: 48 };

export function countShelf(shelf: Question[]) {
  const daily = shelf.filter(({ pool }) => pool === 'daily');
  return {
    all: shelf.length,
    daily: daily.length,
    groups: distinct(daily.map(({ similarGroup }) => similarGroup)).length,
    skills: distinct(daily.map(({ skill }) => skill)).length,
    byDifficulty: DIFFICULTIES.map(
      (level) => daily.filter(({ difficulty }) => difficulty === level).length
    ),
  };
}

const mayHaveFourOptions = ({ grade, pool, difficulty }: Question) =>
  (grade === 'K' || grade === '1') && pool === 'daily' && difficulty <= 2;

/** Where one grade of one area falls short of the bank's size and shape. */
export function shelfShapeFaults(area: Area, grade: Grade, shelf: Question[]): string[] {
  const floors = floorsFor(area, grade);
  const counts = countShelf(shelf);
  const inPool = (name: string) => shelf.filter(({ pool }) => pool === name);
  const forms = [inPool('formA'), inPool('formB')];
  const outlines = forms.map((form) => form.map((q) => `${q.skill} ${q.difficulty}`).join());
  const dailySkills = new Set(inPool('daily').map(({ skill }) => skill));

  const demands: [boolean, string][] = [
    [counts.daily >= floors.daily, `fewer than ${floors.daily} daily questions`],
    [counts.groups >= floors.groups, `fewer than ${floors.groups} daily groups`],
    [counts.skills >= LEAST_SKILLS, `fewer than ${LEAST_SKILLS} skills`],
    [!counts.byDifficulty.includes(0), 'the daily pool lacks a difficulty'],
    [shelf.every(({ skill }) => dailySkills.has(skill)), 'a skill has no daily questions'],
    [
      shelf.every((question) => question.options.length === 5 || mayHaveFourOptions(question)),
      'four options outside the easier daily questions of K and grade 1',
    ],
    [forms.every((form) => form.length === FORM_LENGTH), `a form is not ${FORM_LENGTH} long`],
    [
      forms.every((form) => form.every((q, at) => q.difficulty >= (form[at - 1]?.difficulty ?? 1))),
      'a form gets easier',
    ],
    [
      forms.every((form) =>
        [...groupBy(form, (q) => q.similarGroup).values()].every(({ length }) => length <= 2)
      ),
      'a form uses a group more than twice',
    ],
    [outlines[0] === outlines[1], 'the forms differ in skill or difficulty'],
  ];
  return demands.filter(([met]) => !met).map(([, fault]) => `${area} ${grade}: ${fault}`);
}

export function repeatedQuestions(bank: Question[]): Question[][] {
  const identity = ({ stemImage, options }: Question) =>
    identityOf(
      stemImage,
      options.map(({ image }) => image)
    );
  return [...groupBy(bank, identity).values()].filter(({ length }) => length > 1);
}
