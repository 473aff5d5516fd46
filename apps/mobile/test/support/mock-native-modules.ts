import 'react-native-gesture-handler/jestSetup';
import registerRequireContext from 'babel-plugin-require-context-hook/register';

registerRequireContext();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// createURL reads the manifest of a native build.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `kidsstem://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove: () => undefined }),
}));

// Jest has no layout engine, so FlashList gets fixed measurements: a viewport of 10 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 1000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 1000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
