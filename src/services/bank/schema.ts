import * as z from 'zod/mini';
import { AREAS, DIFFICULTIES, FORM_LENGTH, GRADES, POOLS } from './vocabulary';

const text = z.string().check(z.minLength(1));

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
  formPosition: z.nullable(z.int().check(z.gte(1), z.lte(FORM_LENGTH))),
  similarGroup: text,
  difficulty: z.literal(DIFFICULTIES),
  promptEn: text,
  promptEs: text,
  stemImage: z.nullable(text),
  options: z.array(optionSchema).check(z.minLength(4), z.maxLength(5)),
  correctOptionId: text,
  explanationEn: text,
  explanationEs: text,
  steps: z.array(stepSchema).check(z.minLength(2), z.maxLength(4)),
  hint: stepSchema,
});

export type Question = z.infer<typeof questionSchema>;
export type Option = z.infer<typeof optionSchema>;
export type Step = z.infer<typeof stepSchema>;
