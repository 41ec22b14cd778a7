import type { Page } from '@playwright/test';

export interface Control {
  /** The element's index among the matches of `CONTROL_SELECTOR`. */
  index: number;
  label: string;
  /** Controls drawn by one component in one style share a kind. */
  kind: string;
}

export interface ScreenState {
  /** Null when no navigator is mounted: during start-up, and on the error screen. */
  route: string | null;
  hasDialog: boolean;
  isLoading: boolean;
  isTapGuarded: boolean;
  /** The text of the Parent Check's multiplication, if it is showing. */
  problem: string | null;
  /** The enabled controls of the dialog if one is open, otherwise those of the screen. */
  controls: Control[];
}

const CONTROL_SELECTOR =
  'input, a, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]';

export const readScreenState = (page: Page) =>
  page.evaluate((selector): ScreenState => {
    const isVisible = (element: Element) =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]');
    const findVisible = (query: string) => [...document.querySelectorAll(query)].find(isVisible);

    // The app has no URLs, so the route name comes from the props of an enclosing React component.
    function findRouteName(element: Element | undefined) {
      const [, fiber] =
        Object.entries(element ?? {}).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      let node = fiber;
      while (node && !node.memoizedProps?.route) node = node.return;
      return node?.memoizedProps.route.name ?? null;
    }

    const dialog = findVisible('[aria-modal=true]');
    const controls = [...document.querySelectorAll<HTMLElement>(selector)].flatMap(
      (element, index) => {
        const isEnabled = !element.matches(':disabled, [aria-disabled=true]');
        if (!isEnabled || !isVisible(element) || !(dialog ?? document).contains(element)) return [];
        const isTextField = element.matches('input:not([type=checkbox])');
        const kind = isTextField ? 'textField' : element.className;
        return { index, kind, label: element.ariaLabel ?? element.textContent };
      }
    );

    return {
      route: findRouteName(findVisible(selector)),
      hasDialog: !!dialog,
      isLoading: !!findVisible('[role=progressbar]:not([aria-valuenow])'),
      isTapGuarded: !!document.querySelector('[data-testid=tap-guard]'),
      problem: findVisible('[data-testid=problem]')?.textContent ?? null,
      controls,
    };
  }, CONTROL_SELECTOR);

/** Scrolls to the control and clicks its center. Whatever is there by then receives the click. */
export async function clickControl(page: Page, { index }: Control, clickCount = 1) {
  const center = await page.evaluate(
    ({ selector, index }) => {
      const element = document.querySelectorAll(selector)[index];
      element?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const box = element?.getBoundingClientRect();
      return box && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    },
    { selector: CONTROL_SELECTOR, index }
  );
  if (center) await page.mouse.click(center.x, center.y, { clickCount });
}
