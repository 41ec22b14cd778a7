import type { Family } from './family';

/** Where the prompt, the stem and each option of the question in view are, once its page rests. */
export function questionBoxes({ page }: Family) {
  return page.evaluate(async () => {
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    const parts = ':is([data-testid=prompt], [data-testid=stem], [data-testid^=option-])';
    return [...document.querySelectorAll<HTMLElement>(`${parts}:not([inert] *)`)].map((part) => {
      // A pressed tile shrinks about its middle, so the middle and the unscaled size are used.
      const { x, y, width, height } = part.getBoundingClientRect();
      const left = Math.round(x + (width - part.offsetWidth) / 2 + 0.01);
      const top = Math.round(y + (height - part.offsetHeight) / 2 + 0.01);
      const [right, bottom] = [left + part.offsetWidth, top + part.offsetHeight];
      return { name: part.dataset.testid!, left, top, right, bottom };
    });
  });
}
