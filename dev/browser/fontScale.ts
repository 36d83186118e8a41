import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** Reports the page's font size as `fontScale`, which in a browser is otherwise always 1. */
export function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const { fontSize } = getComputedStyle(document.documentElement);
    window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE;
  });
}
