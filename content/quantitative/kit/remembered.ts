/** Works each answer out only once. */
export function remembered<Input, Output>(
  work: (input: Input) => Output
): (input: Input) => Output {
  const known = new Map<Input, Output>();
  return (input) => {
    if (!known.has(input)) known.set(input, work(input));
    return known.get(input)!;
  };
}
