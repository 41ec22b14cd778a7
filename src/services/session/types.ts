import type { Language } from '@/i18n/language';
import type { Question } from '../bank/question';
import type { Area, Form, Grade } from '../bank/vocabulary';

export type SessionRequest =
  | { type: 'practice'; area: Area; skill?: string }
  | { type: 'quick' }
  | { type: 'retry' }
  | { type: 'rehearsal'; areas: readonly Area[]; form: Form; timed: boolean };

export type SessionType = SessionRequest['type'];
export type SessionStatus = 'inProgress' | 'onBreak' | 'completed' | 'abandoned';

export interface SessionItem {
  order: number;
  question: Question;
  selectedOptionId: string | null;
  /** Null until it is judged: at once in practice, and as its battery closes in a rehearsal. */
  correct: boolean | null;
  marked: boolean;
  shown: boolean;
  answeredAt: string | null;
}

export interface Session {
  id: string;
  profileId: string;
  /** Counts a learner's sessions from 1. History is in this order, whatever the date says. */
  ordinal: number;
  type: SessionType;
  grade: Grade;
  areas: Area[];
  /** Set when one skill is practised. */
  skill: string | null;
  form: Form | null;
  timed: boolean;
  status: SessionStatus;
  startedAt: string;
  endedAt: string | null;
  /** A rehearsal's open battery or, on a break, the one to come. */
  currentArea: Area | null;
  remainingSeconds: number | null;
  /** Time in a rehearsal's batteries, timed or not. Breaks and pauses are left out. */
  secondsUsed: number;
  /** The order of the item on screen. */
  position: number;
  /** Set by the Player's toggle. */
  language: Language | null;
  items: SessionItem[];
}

/** Each event names what it acts on, so that a late or doubled one changes nothing else. */
export type SessionEvent =
  | { type: 'answer'; order: number; optionId: string }
  | { type: 'mark'; order: number; marked: boolean }
  | { type: 'go'; order: number }
  | { type: 'language'; language: Language }
  | { type: 'spend'; seconds: number }
  | { type: 'finish'; area: Area | null }
  | { type: 'endBreak' }
  | { type: 'quit' };
