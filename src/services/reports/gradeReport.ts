import type { Sql } from '@/device/database';
import { GRADES, type Grade } from '../bank/vocabulary';
import { groupBy } from '../collections';
import type { Learner } from '../learners';
import { readSkillTalliesOfAllGrades } from '../storage/reportQueries';
import type { SkillTally } from './tally';

export interface GradeReport {
  grade: Grade;
  skills: SkillTally[];
}

/** A report for the learner's current grade and for each other grade with data, in grade order. */
export async function readGradeReports(sql: Sql, learner: Learner): Promise<GradeReport[]> {
  const tallies = await readSkillTalliesOfAllGrades(sql, learner.id);
  const talliesByGrade = groupBy(tallies, ({ grade }) => grade);
  const grades = GRADES.filter((grade) => grade === learner.grade || talliesByGrade.has(grade));
  return grades.map((grade) => ({ grade, skills: talliesByGrade.get(grade) ?? [] }));
}
