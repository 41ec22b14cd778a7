/**
 * Describes each layout fault on the current screen, or in the open dialog, including content that
 * is scrolled out of view. It runs in `page.evaluate`, so it cannot reference module scope.
 */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1.5;
  const MIN_SCROLL_HEIGHT = 72;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', fault: 'overflows horizontally' },
    { start: 'top', end: 'bottom', overflow: 'overflowY', fault: 'overflows vertically' },
  ] as const;

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const faults = new Set<string>();

  const selectVisible = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert]')
    );
  const describeElement = (element: HTMLElement) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const isScrollable = (element: Element, overflow: 'overflowX' | 'overflowY') =>
    getComputedStyle(element)[overflow] === 'auto';

  function listAncestors(element: HTMLElement): HTMLElement[] {
    const parent = element.parentElement!;
    return element === root ? [] : [parent, ...listAncestors(parent)];
  }

  function checkWordBreaks(text: HTMLElement) {
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      for (const word of walker.currentNode.textContent!.matchAll(/[^\s\-–—/]+/g)) {
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) faults.add(`"${word[0]}" breaks mid-word`);
      }
    }
  }

  function checkTruncation(text: HTMLElement) {
    // Glyph boxes are taller than a tight line height, by less than a quarter of the font size.
    const overhang = parseFloat(getComputedStyle(text).fontSize) / 4;
    const isTooWide = text.scrollWidth > text.clientWidth + TOLERANCE;
    const isTooTall = text.scrollHeight > text.clientHeight + overhang;
    if (isTooWide || isTooTall) faults.add(`${describeElement(text)} is truncated`);
  }

  /** On each axis, `element` must be inside every ancestor up to the first one that scrolls. */
  function checkContainment(element: HTMLElement) {
    const box = element.getBoundingClientRect();
    for (const { start, end, overflow, fault } of AXES) {
      let isOffset = false;
      for (const ancestor of listAncestors(element)) {
        if (isScrollable(ancestor, overflow)) break;
        const style = getComputedStyle(ancestor);
        if (style.display === 'contents') continue;
        const bounds = ancestor.getBoundingClientRect();
        const isOutside =
          box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
        // An absolute position or a negative margin may cross an ancestor that does not clip.
        const isAllowed = isOffset && style[overflow] === 'visible';
        if (isOutside && !isAllowed) faults.add(`${describeElement(element)} ${fault}`);
        if (style.position === 'absolute' || parseFloat(style.marginLeft) < 0) isOffset = true;
      }
    }
  }

  /** Compares only elements that scroll together, since content scrolls under fixed bars. */
  function checkOverlaps(elements: HTMLElement[]) {
    const items = elements.map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      scroller: listAncestors(element).find((ancestor) =>
        AXES.some(({ overflow }) => isScrollable(ancestor, overflow))
      ),
    }));
    for (const [index, first] of items.entries()) {
      for (const second of items.slice(index + 1)) {
        if (first.scroller !== second.scroller) continue;
        const intersects = AXES.every(
          ({ start, end }) =>
            first.box[end] - second.box[start] > TOLERANCE &&
            second.box[end] - first.box[start] > TOLERANCE
        );
        if (!intersects || first.element.contains(second.element)) continue;
        faults.add(`${describeElement(first.element)} overlaps ${describeElement(second.element)}`);
      }
    }
  }

  function checkScrollHeight(element: HTMLElement) {
    const isCollapsed = element.clientHeight < Math.min(MIN_SCROLL_HEIGHT, element.scrollHeight);
    if (isCollapsed && isScrollable(element, 'overflowY')) {
      faults.add(`${describeElement(element)} scrolls in under ${MIN_SCROLL_HEIGHT} dp`);
    }
  }

  const textSelector = '[dir=auto]:not(input, :empty)';
  const texts = selectVisible(textSelector);
  const elements = selectVisible(
    `${textSelector}, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=img]`
  );
  texts.forEach(checkWordBreaks);
  texts.forEach(checkTruncation);
  elements.forEach(checkContainment);
  checkOverlaps(elements);
  selectVisible('div').forEach(checkScrollHeight);
  return [...faults];
}

/**
 * Lists the parts of the current question page (prompt, stem, options and the panel with Next) that
 * are visible only after scrolling. It runs in `page.evaluate`.
 */
export function findPartsBelowFold(): string[] {
  const pages = document.querySelectorAll('[data-testid^=question-]:not([inert] *)');
  const page = [...pages].find((candidate) => candidate.checkVisibility())!;
  const fold = page.getBoundingClientRect().bottom - page.scrollTop;
  const parts = page.querySelectorAll<HTMLElement>(
    '[data-testid=prompt], [data-testid=stem], [data-testid^=option-], [data-testid=lesson]'
  );
  return [...parts]
    .filter((part) => part.getBoundingClientRect().bottom > fold + 1)
    .map((part) => `${part.dataset.testid} is below the fold`);
}
