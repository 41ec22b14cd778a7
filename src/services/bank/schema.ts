// zod's v4 entry points also bundle all of its locales, which adds about 0.6 MB of bytecode.
import { z } from 'zod/v3';
import { AREAS, DIFFICULTIES, FORM_LENGTH, GRADES, POOLS, type Difficulty } from './vocabulary';

const text = z.string().min(1);
const difficultySchema = z.custom<Difficulty>((value) => DIFFICULTIES.includes(value));

/** `say` is a phrase (see `wording/phrase`); `show` is a list of highlights (`figures/highlights`). */
const stepSchema = z.object({ say: text, show: text });

/** `slip` is a phrase too. Every option but the key has one. */
const optionSchema = z.object({ id: text, image: text, slip: z.optional(text) });

export const questionSchema = z.object({
  id: text,
  grade: z.enum(GRADES),
  area: z.enum(AREAS),
  skill: text,
  pool: z.enum(POOLS),
  formPosition: z.number().int().min(1).max(FORM_LENGTH).nullable(),
  similarGroup: text,
  difficulty: difficultySchema,
  promptEn: text,
  promptEs: text,
  stemImage: z.nullable(text),
  options: z.array(optionSchema).min(4).max(5),
  correctOptionId: text,
  explanationEn: text,
  explanationEs: text,
  steps: z.array(stepSchema).min(2).max(4),
  hint: stepSchema,
});

export type Question = z.infer<typeof questionSchema>;
export type Option = z.infer<typeof optionSchema>;
export type Step = z.infer<typeof stepSchema>;
