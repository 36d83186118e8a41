import { fireEvent, screen } from '@testing-library/react-native';

import { actAndSettle, type renderApp } from './renderApp';

export function openMoreScreen(app: Awaited<ReturnType<typeof renderApp>>, name: string) {
  return app.navigate('Tabs', { screen: 'More', params: { screen: name } });
}

export function pressControl(role: string, name: string | RegExp) {
  return actAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** The texts on screen that match `pattern`, in order. */
export function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}
