import type { Grade } from '../bank/vocabulary';
import { groupBy } from '../collections';
import type { Session, SessionItem } from './types';

export const batterySeconds = (grade: Grade) => (['K', '1', '2'].includes(grade) ? 30 : 35) * 60;

export const clockFace = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const isOpen = ({ status }: Session) => status === 'inProgress' || status === 'onBreak';

export const isAnswered = (item: SessionItem) => item.selectedOptionId !== null;

/** The items now in play: a rehearsal's current battery, or the whole of any other session. */
export const batteryOf = ({ items, currentArea }: Session) =>
  currentArea ? items.filter(({ question }) => question.area === currentArea) : items;

/** A rehearsal is free within its battery; practice stops at its first unanswered question. */
export function reachableItems(session: Session): SessionItem[] {
  const battery = batteryOf(session);
  const blank = session.type === 'rehearsal' ? -1 : battery.findIndex((item) => !isAnswered(item));
  return blank === -1 ? battery : battery.slice(0, blank + 1);
}

/** What now counts toward Mistakes. A rehearsal's verdicts wait for its very end. */
export const verdictsOf = ({ type, status, items }: Session) =>
  items.map(({ correct }) => (type === 'rehearsal' && status !== 'completed' ? null : correct));

export const scoreOf = (items: SessionItem[]) => ({
  correct: items.filter(({ correct }) => correct).length,
  total: items.length,
});

export const scoresBySkill = (items: SessionItem[]) =>
  [...groupBy(items, ({ question }) => `${question.area} ${question.skill}`).values()].map(
    (inSkill) => {
      const { area, skill } = inSkill[0]!.question;
      return { area, skill, ...scoreOf(inSkill) };
    }
  );
