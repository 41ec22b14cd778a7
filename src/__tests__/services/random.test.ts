import { upTo } from '@/services/collections';
import { diceFor } from '@/services/random';

test('the same seed gives the same rolls, and another seed does not', () => {
  const rolls = (seed) => diceFor(seed).shuffle(upTo(20));
  expect(rolls('one')).toEqual(rolls('one'));
  expect(rolls('one')).not.toEqual(rolls('two'));
});

test('the first roll is even over seeds that differ only in a counter', () => {
  const faces = [0, 0, 0, 0, 0];
  for (const attempt of upTo(5000)) faces[diceFor(`seed ${attempt}`).between(0, 4)]++;
  for (const count of faces) expect(Math.abs(count - 1000)).toBeLessThan(100);
});
