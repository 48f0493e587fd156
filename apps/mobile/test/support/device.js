// Stand-ins for what only a device has. Everything above them is the real app.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('./network').netInfo);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `haabaan://${path}`,
  resolveScheme: () => 'haabaan',
  addEventListener: () => ({ remove() {} }),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  const getItem = (key) => items.get(key) ?? null;
  const setItem = (key, value) => void items.set(key, value);
  return {
    getItem,
    setItem,
    getItemAsync: async (key) => getItem(key),
    setItemAsync: async (key, value) => setItem(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('react-native-maps', () => require('./maps'));

// Nothing is laid out under Jest, so lists are told that they have a phone's size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  };
});

require('axios').defaults.adapter = require('./network').adapter;
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// A real server answers whenever it likes, so updates outside `act` are expected.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) logError(message, ...rest);
};

jest.mock('expo-notifications', () => require('./notifications').notifications);
jest.mock('expo-task-manager', () => require('./notifications').taskManager);
jest.mock('expo-background-task', () => require('./notifications').backgroundTask);
