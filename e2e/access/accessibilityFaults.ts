import type { Page } from '@playwright/test';
import type * as Axe from 'axe-core';

declare const axe: typeof Axe;

/** Describes each node with a serious or critical axe-core violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(async () => {
    // Contrast is measured after color transitions end.
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    const { violations } = await axe.run({ resultTypes: ['violations'], preload: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/**
 * Describes each control without a role, a name or a 48 dp target. A control is any element that
 * has a control's role or reacts to the pointer. It runs in `page.evaluate`.
 */
export function findControlFaults(): string[] {
  const MIN_TARGET = 48;
  const ROLE_SELECTOR = 'input, [role=button], [role=radio], [role=checkbox], [role=switch]';
  const hasPointerCursor = (element: Element) => getComputedStyle(element).cursor === 'pointer';
  const faults: string[] = [];

  for (const element of document.body.querySelectorAll<HTMLElement>('div, button, input')) {
    if (!element.checkVisibility() || element.closest('[inert]')) continue;
    const hasRole = element.matches(ROLE_SELECTOR);
    const isPressable = hasPointerCursor(element) && !hasPointerCursor(element.parentElement!);
    if (!hasRole && !isPressable) continue;

    const name = element.ariaLabel ?? element.innerText.trim();
    const { offsetWidth, offsetHeight } = element;
    if (!hasRole) faults.push(`"${name}" has no role`);
    if (!name) faults.push(`a ${element.role ?? element.localName} has no name`);
    if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET) {
      faults.push(`"${name}" is ${offsetWidth}x${offsetHeight} dp`);
    }
  }
  return faults;
}
