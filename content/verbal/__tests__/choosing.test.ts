import { judgeGuesser } from '../../audit/guessers';
import { chooseSets } from '../choose';
import { concepts } from '../concepts';
import { difficultyOf } from '../difficulty';
import { memoryGuessers } from '../guessers';
import { itemsOf } from '../pictureSet';

describe('choosing sets', () => {
  const birds = { ...concepts.find(({ name }) => name === 'category/bird'), grades: ['K'] };
  const setsWithout = (name) =>
    chooseSets([
      {
        ...birds,
        members: birds.members.filter((item) => item !== name),
        outsiders: birds.outsiders.filter(({ item }) => item !== name),
      },
    ]).map(itemsOf);

  it('keeps every set before the first that held a removed thing', () => {
    const sets = setsWithout(null);
    expect(sets.length).toBeGreaterThan(2);
    for (const name of [...birds.members, ...birds.outsiders.map(({ item }) => item)]) {
      const first = sets.findIndex((items) => items.includes(name));
      const kept = first < 0 ? sets.length : first;
      expect(setsWithout(name).slice(0, kept)).toEqual(sets.slice(0, kept));
    }
  });
});

describe('difficulty', () => {
  const level = (skill, grade, members, item) =>
    difficultyOf({ concept: { skill }, grade, members: members.split(' '), odd: { item } });

  it('rises as the odd one comes nearer', () => {
    const fruit = 'apple pear lemon grapes';
    expect([level('category', 'K', fruit, 'car'), level('category', 'K', fruit, 'carrot')]).toEqual(
      [1, 2]
    );
  });

  it('rises as the members grow more varied', () => {
    expect(level('action', '2', 'dove owl parrot crow', 'rock')).toBe(2);
    expect(level('action', '2', 'dove bee kite rocket', 'chair')).toBe(3);
  });

  it('falls as a child grows into the idea', () => {
    const levels = ['1', '2', '3'].map((grade) =>
      level('action', grade, 'dove owl parrot crow', 'rock')
    );
    expect(levels).toEqual([3, 2, 1]);
  });
});

describe.each(['count', 'rate'])('the guesser that remembers keys by %s', (measure) => {
  const scoreOn = (rows) => {
    const bank = rows.map((row) => ({
      skill: 'one',
      correctOptionId: row[0],
      options: [...row].map((id) => ({ id, image: `pic:${id}` })),
    }));
    return judgeGuesser(memoryGuessers(bank)[`most often the key (${measure})`], bank).score;
  };

  it('finds a picture that is always the odd one', () => {
    expect(scoreOn(['xabcd', 'xabce', 'xabde'])).toBe(1);
  });

  it("never sees a question's own key", () => {
    expect(scoreOn(['abcde', 'fghij'])).toBeCloseTo(0.2);
  });
});
