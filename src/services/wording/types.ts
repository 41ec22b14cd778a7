import type { Bilingual } from '@/i18n/language';

/** Words a phrase from its stored values. */
export type Template = Bilingual<(...values: string[]) => string>;

export interface SlipWording {
  /** What the child is told about the option that they chose. */
  say: Template;
  /** What a parent is told when this slip recurs, such as "Turns the shape the wrong way." */
  habit: Bilingual;
  /** Appended to `habit`. Only Verbal has one, to name the concept that the child misses. */
  habitDetail?: Template;
}

export interface SkillWording {
  name: Bilingual;
  /** A tile that stands for the skill, for a child who cannot read its name. */
  emblem: string;
  /** For a parent: what the skill is, and one thing to try away from the screen. */
  about: Bilingual;
  atHome: Bilingual;
}

/** Stored questions hold these keys, so a released key is never removed or given new values. */
export interface AreaWording {
  skills: Record<string, SkillWording>;
  sentences: Record<string, Template>;
  slips: Record<string, SlipWording>;
}
