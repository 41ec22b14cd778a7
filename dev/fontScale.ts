import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web renders a root Text as `[dir=auto]`, and a nested Text as a span. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

/** react-native-web does not forward this prop to the DOM, so it is read from the React tree. */
function getMaxFontSizeMultiplier(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = entry![1]; fiber; fiber = fiber.return) {
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier) return multiplier;
  }
  return Infinity;
}

function scaleTextElements(sheet: CSSStyleSheet, fontScale: number) {
  sheet.disabled = true;
  if (fontScale === 1) return;
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const multiplier = Math.min(fontScale, getMaxFontSizeMultiplier(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${multiplier})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${multiplier})`);
  }
  sheet.disabled = false;
}

/**
 * Simulates the system text size as React Native applies it: font size and line height are scaled
 * up to `maxFontSizeMultiplier`, and `Dimensions` reports the scale. `window.setFontScale(scale)`
 * changes it while the app runs.
 */
export function simulateFontScale(initialScale: number) {
  let fontScale = initialScale;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`${TEXT_SELECTOR} {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets.push(sheet);

  const observer = new MutationObserver(() => scaleTextElements(sheet, fontScale));
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });

  // This is the first listener, so the app's listeners receive the modified metrics.
  Dimensions.addEventListener('change', (metrics) => {
    metrics.window.fontScale = fontScale;
  });

  function setFontScale(scale: number) {
    fontScale = scale;
    scaleTextElements(sheet, fontScale);
    visualViewport!.dispatchEvent(new Event('resize'));
  }
  // The first `get` initializes the metrics, which would reset `fontScale` to 1.
  Dimensions.get('window');
  setFontScale(initialScale);
  Object.assign(window, { setFontScale });
}
