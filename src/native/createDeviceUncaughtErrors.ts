import type { UncaughtErrors } from '../crash/crashReporter';

const LISTENER_TIMEOUT_MS = 2000;

type ErrorListener = (error: unknown) => Promise<boolean>;

// React Native's TypeScript types omit this method; see its flow/HermesInternalType.js.
declare const HermesInternal: {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
};

function subscribeToExceptions(listener: ErrorListener): void {
  const platformHandler = ErrorUtils.getGlobalHandler();

  // `platformHandler` ends the process on a fatal error, so it runs last.
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    let timer: ReturnType<typeof setTimeout>;

    function forwardError(isHandled: boolean): void {
      clearTimeout(timer);
      if (!isHandled) platformHandler(error, isFatal);
    }

    new Promise<boolean>((resolve, reject) => {
      timer = setTimeout(() => resolve(false), LISTENER_TIMEOUT_MS);
      listener(error).then(resolve, reject);
    }).then(forwardError, () => forwardError(false));
  });
}

function subscribeToRejections(listener: ErrorListener): void {
  HermesInternal.enablePromiseRejectionTracker?.({
    allRejections: true,
    // An unhandled rejection of `listener` would call it again, without end.
    onUnhandled: (_id, error) => void listener(error).catch(() => undefined),
  });
}

export function createDeviceUncaughtErrors(): UncaughtErrors {
  return {
    subscribe(listener) {
      subscribeToExceptions(listener);
      // Hermes has one rejection tracker. In a debug build React Native uses it for LogBox.
      if (!__DEV__) {
        subscribeToRejections(listener);
      }
    },
  };
}
