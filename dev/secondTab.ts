/** Only one tab can hold the browser's SQLite file. The first keeps a lock for as long as it lives. */
export const warnOfSecondTab = () =>
  void navigator.locks.request('ponderoo', { ifAvailable: true }, async (lock) => {
    if (lock) return new Promise(() => {});
    document.body.style.cssText = 'font: 20px sans-serif; padding: 48px';
    document.body.textContent =
      'Ponderoo is open in another tab. Close that tab, then reload this one.';
  });
