import { DIFFICULTIES, GRADES, type Difficulty, type Grade } from '@/services/bank/vocabulary';
import { sumOf } from '@/services/collections';
import type { Family, Group } from '../../engine/types';
import { draftVariant, type Variant } from './draft';
import type { Puzzle, Rule } from './types';

/** The load of a grade's easiest questions. Each further point of load is one level harder. */
const EASIEST_LOAD: Record<Grade, number> = { K: 1, 1: 2, 2: 3, 3: 5, 4: 6, 5: 7 };

const loadOf = (rules: Rule[]) => sumOf(rules, ({ load }) => load);

function twisted(rules: Rule[], twist: Rule): Rule[] {
  const replaces = rules.some(({ trait }) => trait === twist.trait);
  const all = replaces
    ? rules.map((rule) => (rule.trait === twist.trait ? twist : rule))
    : [...rules, twist];
  return all.sort((a, b) => Math.sign(b.load) - Math.sign(a.load));
}

/** The index of the first grade that may see this many changes at once in this layout. */
function firstGrade({ layout, rules, from = 'K' }: Puzzle): number {
  const changes = rules.filter(({ load }) => load > 1).length;
  const isLargeGrid = layout.stem === 'grid' && layout.lines.flat().length === 9;
  const bySize = isLargeGrid ? (changes > 1 ? 3 : 1) : 0;
  return Math.max(GRADES.indexOf(from), changes > 2 ? 4 : bySize);
}

function variantsOf(puzzle: Puzzle, grade: Grade): Variant[] {
  const { layout, rules: plain, twist, kind = 'shape' } = puzzle;
  const levelOf = (rules: Rule[]) => layout.load + loadOf(rules) - EASIEST_LOAD[grade];
  // A puzzle far below a grade stays easy however it is dressed up, so it drops out.
  if (GRADES.indexOf(grade) < firstGrade(puzzle) || levelOf(plain) < -1) return [];
  return [plain, ...(twist ? [twisted(plain, twist)] : [])].flatMap((rules) =>
    [layout.gaps, layout.hardGaps].flatMap((gaps, gapLoad) => {
      const difficulty = DIFFICULTIES[levelOf(rules) + gapLoad];
      return difficulty && gaps.length > 0 ? [{ kind, layout, gaps, rules, difficulty }] : [];
    })
  );
}

function groupOf(name: string, variants: Variant[], grade: Grade, daily: number): Group {
  return {
    name,
    daily,
    draw(dice, wanted) {
      const atLevel = variants.filter(({ difficulty }) => difficulty === wanted);
      if (atLevel.length === 0) return null;
      const mayHaveFour = GRADES.indexOf(grade) + wanted <= 2;
      return draftVariant(dice.pick(atLevel), mayHaveFour ? dice.between(4, 5) : 5, dice);
    },
  };
}

interface FamilyPlan {
  name: string;
  skill: string;
  /** For each grade that has the family, how many daily questions each puzzle gives. */
  daily: Partial<Record<Grade, number>>;
  formSlots: Partial<Record<Grade, Difficulty[]>>;
  puzzles: Record<string, Puzzle>;
}

export const familyOf = ({ daily, puzzles, ...family }: FamilyPlan): Family => ({
  ...family,
  groups: (grade) =>
    Object.entries(puzzles).flatMap(([name, puzzle]) => {
      const [count, variants] = [daily[grade], variantsOf(puzzle, grade)];
      return count && variants.length > 0 ? [groupOf(name, variants, grade, count)] : [];
    }),
});
