export type Pair = readonly [from: number, to: number];

/** Named tests of a filled-in stem. */
export type Rules<Seen> = Record<string, (seen: Seen) => boolean>;

export const rulesMet = <Seen>(rules: Rules<Seen>, seen: Seen) =>
  Object.keys(rules).filter((name) => rules[name]!(seen));

/** One case proves nothing, so a rule needs two that agree. */
export const allAlike = (values: number[]) =>
  values.length > 1 && values.every((value) => Math.abs(value - values[0]!) < 1e-9);

export const sameDifference = (pairs: Pair[]) => allAlike(pairs.map(([from, to]) => to - from));

export const sameRatio = (pairs: Pair[]) => allAlike(pairs.map(([from, to]) => to / from));

export const sameChange = (pairs: Pair[]) => sameDifference(pairs) || sameRatio(pairs);

const SLOPES = [2, 3, 4, 5, 6, 7, 8, 9, 10].flatMap((factor) => [factor, 1 / factor]);

/** Any two pairs fit some such rule, so it takes three. */
export const sameTwoOperations = (pairs: Pair[]) =>
  pairs.length > 2 &&
  SLOPES.some((slope) => allAlike(pairs.map(([from, to]) => to - slope * from)));

export const neighbours = (row: number[]) => row.slice(1).map((to, at): Pair => [row[at]!, to]);

export const everyNth = <T>(items: T[], period: number, first: number) =>
  items.filter((_, at) => at % period === first);
