import { distinct } from '@/services/collections';
import { remembered } from './remembered';

/** Too close to tell apart by a rough estimate. */
export const isNear = (a: number, b: number) => Math.abs(a - b) <= Math.max(2, Math.min(a, b) / 40);

/**
 * Takes as many of the wished-for numbers as fit, each with a near neighbour beside it, so that
 * whichever becomes the key cannot be found from its size alone. It returns fewer than `count`
 * when too few numbers can be a key.
 */
export function optionsFrom(
  wishes: number[],
  count: number,
  answers: number[],
  canBeKey: (answer: number) => boolean
): number[] {
  const closestTo = remembered((number: number) =>
    answers
      .filter((other) => other !== number)
      .sort((a, b) => Math.abs(a - number) - Math.abs(b - number))
  );
  const accompanied = (numbers: number[]) =>
    distinct(
      numbers.flatMap((number) =>
        numbers.some((other) => other !== number && isNear(number, other))
          ? [number]
          : [number, closestTo(number).find(canBeKey) ?? number]
      )
    );

  const taken: number[] = [];
  for (const wish of distinct([...wishes, ...closestTo(wishes[0]!)])) {
    if (!canBeKey(wish)) continue;
    const options = accompanied([...taken, wish]);
    if (options.length === count) return options;
    if (options.length < count) taken.push(wish);
  }
  return taken;
}
