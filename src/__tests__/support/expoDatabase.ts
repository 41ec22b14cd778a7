/** Presents a `Connection` through the part of expo-sqlite's database API that the app uses. */
export function createExpoDatabase({ all, script, close }) {
  return {
    prepareAsync: jest.fn(async (source) => ({
      async executeAsync(values) {
        const rows = await all(source, values);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    })),
    execAsync: script,
    closeAsync: close,
  };
}
