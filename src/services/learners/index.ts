import { avatarFiles } from '@assets/art';
import type { Language } from '@/i18n/language';
import type { Grade } from '../bank/vocabulary';

export const MOST_LEARNERS = 3;
const LONGEST_NAME = 20;

export type Avatar = keyof typeof avatarFiles;
export const AVATARS = Object.keys(avatarFiles) as Avatar[];

export interface LearnerDetails {
  name: string;
  grade: Grade;
  avatar: Avatar;
  /** Null follows the app's language. */
  language: Language | null;
  /** Null follows the grade. */
  readAloud: boolean | null;
  /** A local calendar date, `yyyy-MM-dd`. */
  testDate: string | null;
}

export interface Learner extends LearnerDetails {
  id: string;
  createdAt: string;
}

/** A child who cannot read finds their card by its avatar, so a new one starts with a free one. */
export const newLearnerDetails = (siblings: Learner[]): LearnerDetails => ({
  name: '',
  grade: 'K',
  avatar: AVATARS.find((avatar) => siblings.every((sibling) => sibling.avatar !== avatar))!,
  language: null,
  readAloud: null,
  testDate: null,
});

export const readsAloud = ({ readAloud, grade }: LearnerDetails) =>
  readAloud ?? (grade === 'K' || grade === '1');

/** Pasted text can bring tabs and other control characters, which a name cannot show. */
export const tidyName = (typed: string) =>
  typed
    .replace(/[\u0000-\u001F\u007F]+/g, ' ')
    .trim()
    .normalize('NFC');

export function nameProblem(typed: string): 'blank' | 'tooLong' | null {
  const name = tidyName(typed);
  if (/^[\s\u200B-\u200F\u2060]*$/.test(name)) return 'blank';
  return [...name].length > LONGEST_NAME ? 'tooLong' : null;
}
