import type { Bilingual } from '@/i18n/language';

/**
 * What is said of a member, then of an outsider. `[singular|plural]` agrees with the subject. The
 * Spanish never agrees with the subject's gender: write "es de madera", not "está hecho de madera".
 */
export type IdeaWords = Record<string, Bilingual<[has: string, lacks: string]>>;
