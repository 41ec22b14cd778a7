/** Returns a function that runs jobs one at a time, in call order. A rejection does not stop it. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>) => (tail = tail.then(job, job)) as Promise<T>;
}
