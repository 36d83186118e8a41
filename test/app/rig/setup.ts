import 'react-native-gesture-handler/jestSetup';

import { failOnConsoleErrors } from './consoleErrors';
import { resetStores } from './stores';
import { connectSystemEvents } from './systemEvents';

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { trackStores } = jest.requireActual('./stores');
  return {
    ...zustand,
    create: trackStores(zustand.create),
    createStore: trackStores(zustand.createStore),
  };
});

// Libraries with native code, each replaced by the mock that it ships or by Node's equivalent.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout pass, so lists are given a phone's viewport and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 375, height: 812 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 375, height: 812 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 375, height: 60 }),
}));

// React captures a stack for each element in development, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

failOnConsoleErrors();

beforeEach(() => {
  resetStores();
  connectSystemEvents();
});
