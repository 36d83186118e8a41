import type { Page } from '@playwright/test';

/** A list measures itself and then its rows, and each pass takes a frame or two. */
const STABLE_FRAME_COUNT = 4;

/** Waits until transitions have ended, and headings and controls have stopped moving. */
export function waitForLayout(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    const readPositions = () =>
      Array.from(document.querySelectorAll('h1, h2, button, [role="alert"]'), (element) =>
        Math.round(element.getBoundingClientRect().top),
      ).join();

    let positions = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise((resolve) => requestAnimationFrame(resolve));
      const nextPositions = readPositions();
      stableFrameCount = nextPositions === positions ? stableFrameCount + 1 : 0;
      positions = nextPositions;
    }
    await Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    );
  }, STABLE_FRAME_COUNT);
}
