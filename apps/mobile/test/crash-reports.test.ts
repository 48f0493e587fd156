import fc from 'fast-check';
import { withoutContent } from '@/crash-reports/without-content';

const SECRET = 'Bearer abc.def คอนโดป่าตอง';

/** A release build's start-up, with the real libraries over stand-ins for their native halves. */
function launch({ reportsCrashes }) {
  jest.resetModules();
  global.__DEV__ = false;
  const [recorded, crashes] = [jest.fn(async () => {}), jest.fn()];
  const natives = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      addListener() {},
      removeListeners() {},
      eventsNotifyReady() {},
      eventsAddListener() {},
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      setAttribute: async () => {},
      logPromise: recorded,
      recordErrorPromise: recorded,
    },
  };
  const { TurboModuleRegistry } = require('react-native');
  const { get } = TurboModuleRegistry;
  const asked = jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => natives[name] ?? get(name));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { reportsCrashes } } }));
  jest.doMock('react-native/Libraries/Core/NativeExceptionsManager', () => ({ default: { reportException: crashes } }));
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  require('react-native/Libraries/Core/setUpErrorHandling');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  require('@/crash-reports');
  return { recorded, crashes, asked };
}

function failToSend() {
  return Object.assign(new TypeError(`Could not send ${SECRET}`, { cause: { stackSymbols: [SECRET] } }), {
    body: SECRET,
  });
}
const react = () => require('react-native/src/private/renderer/errorhandling/ErrorHandlers');
const reject = (reason) => HermesInternal.enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, reason);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an uncaught error', () => ErrorUtils.reportFatalError(failToSend())],
  ['an unhandled rejection', () => reject(failToSend())],
  ['a failed render', () => react().onCaughtError(failToSend(), {})],
  ['a failed render that ends the app', () => react().onUncaughtError(failToSend(), {})],
])('%s is reported by its kind and place alone', async (_, fail) => {
  const { recorded, crashes } = launch({ reportsCrashes: true });
  fail();
  await new Promise((resolve) => setTimeout(resolve));
  const reports = JSON.stringify([...recorded.mock.calls, ...crashes.mock.calls.filter(([{ isFatal }]) => isFatal)]);
  expect(reports).toMatch(/TypeError.*failToSend/);
  expect(reports + JSON.stringify(crashes.mock.calls)).not.toMatch(/Bearer|คอนโด/);
});

test('a thrown text is not logged', async () => {
  const { recorded, crashes } = launch({ reportsCrashes: true });
  ErrorUtils.reportFatalError(SECRET);
  await new Promise((resolve) => setTimeout(resolve));
  expect(crashes).toHaveBeenCalled();
  expect(JSON.stringify([recorded.mock.calls, crashes.mock.calls])).not.toContain('Bearer');
});

test('a build without config files never asks for Firebase', () => {
  const { asked } = launch({ reportsCrashes: false });
  expect(asked.mock.calls.flat().join()).not.toContain('RNFB');
});

test('no message survives, even one shaped like a stack', () => {
  const FRAMES = '    at send (address at index.android.bundle:1:4521)\n    at apply (native)';
  const line = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('    at secret (typed.txt:1:1)'));
  fc.assert(
    fc.property(fc.array(line), fc.string(), (lines, name) => {
      const message = lines.join('\n');
      const error = Object.assign(new Error(message), { name, stack: `Error: ${message}\n${FRAMES}` });
      expect(withoutContent(error)).toMatchObject({ message: 'Error', stack: `Error\n${FRAMES}` });
    }),
    { seed: 7 },
  );
});
