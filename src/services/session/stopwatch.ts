/** Measures running time on the monotonic clock, and hands it over in whole seconds. */
export function createStopwatch(elapsed: () => number) {
  let banked = 0;
  let runningSince: number | null = null;

  const milliseconds = () => banked + (runningSince === null ? 0 : elapsed() - runningSince);
  const seconds = () => Math.floor(milliseconds() / 1000);

  return {
    seconds,
    start() {
      runningSince ??= elapsed();
    },
    stop() {
      banked = milliseconds();
      runningSince = null;
    },
    /** The part of a second left over is kept, so that frequent saves lose no time. */
    take() {
      const taken = seconds();
      banked -= taken * 1000;
      return taken;
    },
    clear() {
      banked = 0;
      runningSince = null;
    },
  };
}
