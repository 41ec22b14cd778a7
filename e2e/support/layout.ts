import type { Family } from './family';

/** Returns the bounding boxes of the visible prompt, stem and options after CSS animations end. */
export function measureQuestionBoxes({ page }: Family) {
  return page.evaluate(async () => {
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    const selector =
      ':is([data-testid=prompt], [data-testid=stem], [data-testid^=option-]):not([inert] *)';
    return [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      // A pressed tile is scaled about its center, so this uses the center and the unscaled size.
      const { x, y, width, height } = element.getBoundingClientRect();
      const left = Math.round(x + (width - element.offsetWidth) / 2 + 0.01);
      const top = Math.round(y + (height - element.offsetHeight) / 2 + 0.01);
      const [right, bottom] = [left + element.offsetWidth, top + element.offsetHeight];
      return { name: element.dataset.testid!, left, top, right, bottom };
    });
  });
}
