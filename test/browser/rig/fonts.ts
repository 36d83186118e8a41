import type { Page } from '@playwright/test';

const INTER_STYLES = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' };

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Inter's metrics are close to those of a phone's font. It is used where it is installed. */
export async function setSystemFont(page: Page) {
  const rules = Object.entries(INTER_STYLES).map(
    ([weight, style]) =>
      `@font-face { font-family: 'Segoe UI'; font-weight: ${weight}; src: local('Inter-${style}') }`,
  );
  await page.addStyleTag({ content: rules.join('\n') });
}

/** Sets the `fontScale` that the app reads, from the next change of the viewport. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
}

/**
 * Scales the rendered text as a phone would, and returns the function that restores it. A browser
 * ignores each text's limit on scaling, so that is read from the React props.
 */
export async function scaleText(page: Page, fontScale: number) {
  const overrides = await page.evaluateHandle((scale) => {
    function getScaleLimit(fiber: ReactFiber | null): number {
      if (!fiber) {
        return Infinity;
      }
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      return allowFontScaling ? (maxFontSizeMultiplier ?? getScaleLimit(fiber.return)) : 1;
    }

    const elements = [...document.querySelectorAll('[dir="auto"], span, input, textarea')];
    const styles = elements.map((element) => {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const factor = Math.min(scale, getScaleLimit(fiber));
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`,
      };
    });
    return elements.map((element, index) => element.animate(styles[index]!, { fill: 'forwards' }));
  }, fontScale);
  return () => overrides.evaluate((animations) => animations.forEach((each) => each.cancel()));
}
