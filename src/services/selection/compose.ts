import type { Sql } from '@/device/database';
import type { Question } from '../bank/question';
import { dailyPool, formQuestions, type Bank } from '../bank/shelves';
import { AREAS, type Area } from '../bank/vocabulary';
import { upTo } from '../collections';
import type { Learner } from '../learners';
import { diceFor, type Dice } from '../random';
import { openSession } from '../session/machine';
import type { Session, SessionRequest } from '../session/types';
import { readAreaHistory } from '../storage/areaHistory';
import { readOpenMistakes } from '../storage/mistakes';
import { insertSession, nextOrdinal } from '../storage/sessions';
import { chooseQuestions, freshGroupCount } from './choose';

export const SESSION_LENGTH = { practice: 10, skill: 5, retry: 10, quickPerArea: 4 };

async function questionsFor(
  sql: Sql,
  bank: Bank,
  learner: Learner,
  request: SessionRequest,
  dice: Dice
): Promise<Question[]> {
  const poolOf = (area: Area) => dailyPool(bank, learner.grade, area);
  switch (request.type) {
    case 'rehearsal':
      return request.areas.flatMap((area) =>
        formQuestions(bank, learner.grade, area, request.form)
      );
    case 'retry':
      return readOpenMistakes(sql, learner.id, SESSION_LENGTH.retry);
    case 'quick': {
      const hands: Question[][] = [];
      for (const area of AREAS) {
        const history = await readAreaHistory(sql, learner, area);
        hands.push(chooseQuestions(poolOf(area), history, SESSION_LENGTH.quickPerArea, dice));
      }
      return upTo(SESSION_LENGTH.quickPerArea).flatMap((at) =>
        hands.flatMap((hand) => hand[at] ?? [])
      );
    }
    case 'practice': {
      const history = await readAreaHistory(sql, learner, request.area);
      const pool = poolOf(request.area);
      const inSkill = pool.filter(({ skill }) => skill === request.skill);
      // A skill from an earlier grade may be gone from this one; the area stands in for it.
      if (inSkill.length === 0)
        return chooseQuestions(pool, history, SESSION_LENGTH.practice, dice);
      const length = Math.min(SESSION_LENGTH.skill, Math.max(1, freshGroupCount(inSkill, history)));
      return chooseQuestions(inSkill, history, length, dice);
    }
  }
}

/** Chooses a new session's questions and stores it. Null when there is nothing to ask. */
export async function composeSession(
  sql: Sql,
  bank: Bank,
  learner: Learner,
  request: SessionRequest,
  now: Date
): Promise<Session | null> {
  const ordinal = await nextOrdinal(sql, learner.id);
  const questions = await questionsFor(
    sql,
    bank,
    learner,
    request,
    diceFor(`${learner.id} ${ordinal}`)
  );
  if (questions.length === 0) return null;
  const session = openSession({ learner, ordinal, request, questions, now: now.toISOString() });
  await insertSession(sql, session);
  return session;
}
