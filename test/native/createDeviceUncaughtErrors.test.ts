import { createDeviceUncaughtErrors } from '../../src/native/createDeviceUncaughtErrors';

const FATAL_ERROR = new TypeError('undefined is not a function');

jest.useFakeTimers();

async function reportFatalError(listener) {
  const platformHandler = jest.fn();
  ErrorUtils.setGlobalHandler(platformHandler);
  createDeviceUncaughtErrors().subscribe(listener);
  ErrorUtils.getGlobalHandler()(FATAL_ERROR, true);
  await jest.advanceTimersByTimeAsync(0);
  return platformHandler;
}

test('the listener receives the error', async () => {
  const listener = jest.fn(async () => {});
  await reportFatalError(listener);
  expect(listener).toHaveBeenCalledWith(FATAL_ERROR);
});

test.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('Network request failed'))],
  [
    'throws',
    () => {
      throw new Error('Listener failed');
    },
  ],
])('the platform handler runs when the listener %s', async (_, listener) => {
  const platformHandler = await reportFatalError(listener);
  expect(platformHandler.mock.calls).toEqual([[FATAL_ERROR, true]]);
});

test('the platform handler does not run when the listener resolves to true', async () => {
  const platformHandler = await reportFatalError(async () => true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(platformHandler).not.toHaveBeenCalled();
});

test('the platform handler waits at most 2 s for the listener', async () => {
  const platformHandler = await reportFatalError(() => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(1999);
  expect(platformHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(platformHandler).toHaveBeenCalledTimes(1);
});

describe('unhandled promise rejections', () => {
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    enablePromiseRejectionTracker.mockClear();
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
  });

  afterEach(() => {
    delete globalThis.HermesInternal;
    globalThis.__DEV__ = true;
  });

  test('reach the listener in a release build', () => {
    globalThis.__DEV__ = false;
    const listener = jest.fn(async () => {});
    const error = new Error('Rejected');
    createDeviceUncaughtErrors().subscribe(listener);
    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(0, error);
    expect(listener.mock.calls).toEqual([[error]]);
  });

  test("keep React Native's tracker in a debug build", () => {
    createDeviceUncaughtErrors().subscribe(async () => {});
    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });
});
