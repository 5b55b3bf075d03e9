require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 120, height: 80 }),
  };
});

const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });

// react-query notifies components from a timer, which no `act` of a test encloses.
notifyManager.setNotifyFunction(act);

/** The clock starts at a fixed instant, and advances only while a test waits for a condition. */
function installFakeClock() {
  jest.useFakeTimers({
    now: new Date('2030-06-15T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

// Once for the constants of a test file, and again for each test, which drops earlier timers.
installFakeClock();
beforeEach(installFakeClock);

beforeEach(async () => {
  const { Image } = require('expo-image');
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await require('@react-native-async-storage/async-storage').clear();
});
