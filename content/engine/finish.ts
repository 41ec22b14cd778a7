import { createHash } from 'node:crypto';
import type { Question } from '@/services/bank/question';
import { POOLS, type Area } from '@/services/bank/vocabulary';
import { diceFor, hashText } from '@/services/random';
import { imagesOf } from './drawFamilies';
import { identityOf } from './identity';
import type { PlacedDraft } from './types';

function finishQuestion(
  area: Area,
  draft: PlacedDraft,
  formPosition: number | null = null
): Question {
  const identity = identityOf(draft.stem, imagesOf(draft));
  const images = diceFor(identity).shuffle(imagesOf(draft).sort());
  const letterOf = (image: string) => 'abcde'.charAt(images.indexOf(image));
  const content = JSON.stringify([draft.stem, images, draft.key]);
  return {
    id: createHash('sha256').update(content).digest('hex').slice(0, 12),
    grade: draft.grade,
    area,
    skill: draft.skill,
    pool: draft.pool,
    formPosition,
    similarGroup: draft.similarGroup,
    difficulty: draft.difficulty,
    promptEn: draft.prompt.en,
    promptEs: draft.prompt.es,
    stemImage: draft.stem,
    options: images.map((image) => ({
      id: letterOf(image),
      image,
      slip: draft.wrong.find((option) => option.image === image)?.slip,
    })),
    correctOptionId: letterOf(draft.key),
    explanationEn: draft.explanation.en,
    explanationEs: draft.explanation.es,
    steps: draft.steps,
    hint: draft.hint,
  };
}

/** Easy to hard, with skills mixed. It reads only what twins share, so both forms sort alike. */
function inFormOrder(drafts: PlacedDraft[]): PlacedDraft[] {
  const kindOf = (draft: PlacedDraft) => `${draft.skill} ${draft.difficulty}`;
  const round = (draft: PlacedDraft) =>
    drafts.filter((other) => kindOf(other) === kindOf(draft)).indexOf(draft);
  return [...drafts].sort(
    (a, b) =>
      a.difficulty - b.difficulty ||
      round(a) - round(b) ||
      hashText(kindOf(a)) - hashText(kindOf(b))
  );
}

/** One grade's drafts as the questions of its file: the daily pool, then each form in order. */
export const finishShelf = (area: Area, drafts: PlacedDraft[]): Question[] =>
  POOLS.flatMap((pool) => {
    const inPool = drafts.filter((draft) => draft.pool === pool);
    return pool === 'daily'
      ? inPool.map((draft) => finishQuestion(area, draft))
      : inFormOrder(inPool).map((draft, index) => finishQuestion(area, draft, index + 1));
  });
