import type { Sql } from '@/device/database';
import { GRADES, type Grade } from '../bank/vocabulary';
import type { Learner } from '../learners';
import { readRecentSessions, type CompletedSession } from '../storage/history';
import { readPracticedGrades, readWeekTallies } from '../storage/reportQueries';
import { readSkillTallies } from '../storage/tallies';
import type { WeekTally } from './progress';
import type { SkillTally } from './tally';

const RECENT_SESSION_COUNT = 3;
const PROGRESS_WEEK_COUNT = 8;

export interface GradeReport {
  grade: Grade;
  skills: SkillTally[];
  weeks: WeekTally[];
  recentSessions: CompletedSession[];
}

async function readGradeReport(sql: Sql, profileId: string, grade: Grade): Promise<GradeReport> {
  const [skills, weeks, recentSessions] = await Promise.all([
    readSkillTallies(sql, profileId, grade),
    readWeekTallies(sql, profileId, grade, PROGRESS_WEEK_COUNT),
    readRecentSessions(sql, profileId, grade, RECENT_SESSION_COUNT),
  ]);
  return { grade, skills, weeks, recentSessions };
}

/** A report for the learner's current grade and for each other grade with data, in grade order. */
export async function readGradeReports(sql: Sql, learner: Pick<Learner, 'id' | 'grade'>) {
  const practicedGrades = await readPracticedGrades(sql, learner.id);
  const grades = GRADES.filter(
    (grade) => grade === learner.grade || practicedGrades.includes(grade)
  );
  return Promise.all(grades.map((grade) => readGradeReport(sql, learner.id, grade)));
}
