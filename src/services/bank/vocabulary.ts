export const GRADES = ['K', '1', '2', '3', '4', '5'] as const;
export type Grade = (typeof GRADES)[number];

export const AREAS = ['verbal', 'nonverbal', 'quantitative'] as const;
export type Area = (typeof AREAS)[number];

export const FORMS = ['A', 'B'] as const;
export type Form = (typeof FORMS)[number];
export const FORM_LENGTH = 40;

export const POOLS = ['daily', 'formA', 'formB'] as const;
export type Pool = (typeof POOLS)[number];

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];
