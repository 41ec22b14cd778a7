import { DIFFICULTIES, GRADES } from '@/services/bank/vocabulary';
import type { Difficulty, Grade, Pool } from '@/services/bank/vocabulary';
import { diceFor, hashText } from '@/services/random';
import { identityOf } from './identity';
import type { Draft, Family, Group, PlacedDraft } from './types';

/** After this many misses in a row, a group has nothing more to give at one difficulty. */
const PATIENCE = 200;

/** An area's veto over a draft, given all that it has accepted so far. */
export type Admits = (draft: PlacedDraft, accepted: readonly PlacedDraft[]) => boolean;

export const imagesOf = (draft: Draft) => [draft.key, ...draft.wrong.map(({ image }) => image)];

/**
 * Draws each family's forms and daily pool. Every attempt is seeded by its own grade, group and
 * difficulty, so editing one family leaves the others' questions alone.
 */
export function drawFamilies(families: readonly Family[], admits: Admits): PlacedDraft[] {
  const accepted: PlacedDraft[] = [];
  const identities = new Set<string>();
  const nextAttempt = new Map<string, number>();
  const exhausted = new Set<string>();

  function take(family: Family, group: Group, grade: Grade, pool: Pool, wanted: Difficulty) {
    const similarGroup = `${family.name}/${group.name}`;
    const stream = `${grade} ${similarGroup} ${pool} ${wanted}`;
    if (exhausted.has(stream)) return false;

    const first = nextAttempt.get(stream) ?? 0;
    for (let attempt = first; attempt < first + PATIENCE; attempt++) {
      const draft = group.draw(diceFor(`${stream} ${attempt}`), wanted);
      if (draft?.difficulty !== wanted) continue;
      if (pool !== 'daily' && draft.wrong.length < 4) continue;
      const identity = identityOf(draft.stem, imagesOf(draft));
      const placed = { ...draft, grade, pool, skill: family.skill, similarGroup };
      if (identities.has(identity) || !admits(placed, accepted)) continue;

      identities.add(identity);
      accepted.push(placed);
      nextAttempt.set(stream, attempt + 1);
      return true;
    }
    exhausted.add(stream);
    return false;
  }

  function drawForm(family: Family, groups: Group[], grade: Grade, pool: Pool) {
    const used: Group[] = [];
    const uses = (group: Group) => used.filter((other) => other === group).length;
    for (const wanted of family.formSlots[grade] ?? []) {
      const luck = (group: Group) => hashText(`${grade} ${pool} ${wanted} ${group.name}`);
      const giver = groups
        .filter((group) => uses(group) < 2)
        .sort((a, b) => uses(a) - uses(b) || luck(a) - luck(b))
        .find((group) => take(family, group, grade, pool, wanted));
      if (!giver) {
        throw new Error(
          `${family.name} cannot fill grade ${grade} ${pool} at difficulty ${wanted}`
        );
      }
      used.push(giver);
    }
  }

  function drawDaily(family: Family, group: Group, grade: Grade) {
    // Going round the difficulties spreads a group over every level that it can reach.
    const levels = diceFor(`${grade} ${family.name}/${group.name}`).shuffle(DIFFICULTIES);
    let drawn = 0;
    for (let wanted = levels.shift(); wanted && drawn < group.daily; wanted = levels.shift()) {
      if (!take(family, group, grade, 'daily', wanted)) continue;
      levels.push(wanted);
      drawn++;
    }
  }

  for (const grade of GRADES) {
    for (const family of families) {
      const groups = family.groups(grade);
      drawForm(family, groups, grade, 'formA');
      drawForm(family, groups, grade, 'formB');
      for (const group of groups) drawDaily(family, group, grade);
    }
  }
  return accepted;
}
