const CONTROL_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

/** On a phone's keyboard Space presses any control. react-native-web lets it press only buttons. */
export function enableSpaceKey(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event;
    if (key === ' ' && target instanceof HTMLElement && target.matches(CONTROL_SELECTOR)) {
      event.preventDefault();
      if (!repeat) {
        target.click();
      }
    }
  });
}
