import { configure } from '@testing-library/react-native';

// A screen's code is compiled when it is first opened, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `marhala://${path.replace(/^\//, '')}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@/platform/text-asset', () => ({
  readTextAsset: jest.fn(async (filePath) =>
    jest.requireActual('node:fs').readFileSync(filePath, 'utf8'),
  ),
}));
