import { parseArgs } from 'node:util';
import type { Question } from '@/services/bank/question';
import { GRADES, type Area } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { chosenAreas, loadContent } from '../areas';
import { asPoints, judgeGuesser, pixelGuessers } from '../audit/guessers';
import { LEAST_CHANGED_PIXELS, rasteriseAll, smallestDifference } from '../audit/pixels';
import type { Rasters } from '../audit/pixels';
import { countShelf, repeatedQuestions, shelfShapeFaults } from '../audit/shape';
import { readShipped } from '../engine/files';
import type { AreaContent, Guesser } from '../engine/types';
import { failOn } from './failOn';

const { values } = parseArgs({ options: { area: { type: 'string' } } });

const named = ({ grade, similarGroup, id }: Question) => `${grade} ${similarGroup} ${id}`;
const optionImages = ({ options }: Question) => options.map(({ image }) => image);

function auditCounts(area: Area, bank: Question[]): string[] {
  return GRADES.flatMap((grade) => {
    const shelf = bank.filter((question) => question.grade === grade);
    const { all, daily, groups, skills, byDifficulty } = countShelf(shelf);
    console.log(
      `  grade ${grade}: ${all} questions; ${daily} daily in ${groups} groups and ${skills} ` +
        `skills; by difficulty ${byDifficulty.join(' / ')}`
    );
    return shelfShapeFaults(area, grade, shelf);
  });
}

function auditFairness(content: AreaContent, bank: Question[]): string[] {
  const verdicts = bank.map((question) =>
    content.faultsOf(question).map((fault) => `${named(question)}: ${fault}`)
  );
  const repeats = repeatedQuestions(bank);
  const survey = content.survey?.(bank) ?? { notes: [], faults: [] };
  console.log(`  one defensible answer: ${verdicts.filter(({ length }) => length === 0).length}`);
  console.log(`  repeats: ${repeats.length}`);
  for (const note of survey.notes) console.log(`  ${note}`);
  return [
    ...verdicts.flat(),
    ...repeats.map((same) => `repeated: ${same.map(named).join(', ')}`),
    ...survey.faults,
  ];
}

function auditLooks(bank: Question[], rasters: Rasters): string[] {
  const differences = bank.map((question) => smallestDifference(optionImages(question), rasters));
  console.log(`  smallest difference between two options: ${Math.min(...differences)} px`);
  return bank
    .filter((_, at) => differences[at]! < LEAST_CHANGED_PIXELS)
    .map((question) => `${named(question)}: two options look alike`);
}

function auditGuessers(area: Area, bank: Question[], guessers: Record<string, Guesser>): string[] {
  console.log('  blind guessers (score, lead on chance, largest lead within a skill):');
  return Object.entries(guessers).flatMap(([name, guesser]) => {
    const { score, lead, bestSkill, faults } = judgeGuesser(guesser, bank);
    const figures = [score, lead, bestSkill?.lead ?? 0].map((share) => asPoints(share).padStart(6));
    console.log(`    ${name.padEnd(34)}${figures.join('')}  ${bestSkill?.skill}`);
    return faults.map((fault) => `${area}: "${name}" ${fault}`);
  });
}

async function audit() {
  const faults: string[] = [];
  for (const area of chosenAreas(values.area)) {
    const content = await loadContent[area]();
    const bank = readShipped(area);
    const rasters = await rasteriseAll(distinct(bank.flatMap(optionImages)));
    console.log(`${area}: ${bank.length} questions`);
    faults.push(
      ...auditCounts(area, bank),
      ...auditFairness(content, bank),
      ...auditLooks(bank, rasters),
      ...auditGuessers(area, bank, { ...pixelGuessers(rasters), ...content.guessers(bank) })
    );
  }
  failOn(faults);
}

void audit();
