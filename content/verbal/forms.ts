import { FORM_LENGTH, type Pool } from '@/services/bank/vocabulary';
import { groupBy, sumOf } from '@/services/collections';
import { imagesOf } from '../engine/drawFamilies';
import { identityOf } from '../engine/identity';
import type { PlacedDraft } from '../engine/types';
import { byLot } from './choose';

/** A group gives the two forms at most this many between them. */
const MOST_IN_FORMS = 2;

/**
 * Moves twins (one skill, one difficulty) from a grade's daily pool to its two forms, spread over
 * skills and difficulties. Each group, and each skill's difficulty, keeps a daily question.
 * An id does not depend on the pool, so dealing again changes no question.
 */
export function dealForms(drafts: PlacedDraft[]): PlacedDraft[] {
  const shuffled = byLot(drafts, 'forms', (draft) => identityOf(null, imagesOf(draft)));
  const groups = groupBy(drafts, ({ similarGroup }) => similarGroup);
  const cells = [
    ...groupBy(shuffled, ({ skill, difficulty }) => `${skill} ${difficulty}`).values(),
  ];
  const dealt = new Map<PlacedDraft, Pool>();

  const dealtOf = (some: PlacedDraft[]) => sumOf(some, (draft) => Number(dealt.has(draft)));
  const shareDealt = (some: PlacedDraft[]) => (dealtOf(some) + 1) / some.length;
  const groupOf = (draft: PlacedDraft) => groups.get(draft.similarGroup)!;
  const canSpare = (group: PlacedDraft[]) =>
    dealtOf(group) < Math.min(MOST_IN_FORMS, group.length - 1);

  function twinsIn(cell: PlacedDraft[]) {
    const [a, ...rest] = cell
      .filter((draft) => !dealt.has(draft) && canSpare(groupOf(draft)))
      .sort((one, other) => shareDealt(groupOf(one)) - shareDealt(groupOf(other)));
    const b = rest.find(({ similarGroup }) => similarGroup !== a?.similarGroup);
    const leavesSome = cell.length - dealtOf(cell) > 2;
    return a && b && leavesSome ? [{ a, b }] : [];
  }

  for (let position = 0; position < FORM_LENGTH; position++) {
    const [twins] = [...cells].sort((a, b) => shareDealt(a) - shareDealt(b)).flatMap(twinsIn);
    if (!twins) throw new Error(`Verbal cannot fill the forms of grade ${drafts[0]?.grade}`);
    dealt.set(twins.a, 'formA').set(twins.b, 'formB');
  }
  return drafts.map((draft) => ({ ...draft, pool: dealt.get(draft) ?? 'daily' }));
}
