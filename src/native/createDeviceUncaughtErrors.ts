import type { UncaughtErrors } from '../crash/crashReporter';

const LISTENER_TIMEOUT_MS = 2000;

export function createDeviceUncaughtErrors(): UncaughtErrors {
  return {
    subscribe(listener) {
      const platformHandler = ErrorUtils.getGlobalHandler();

      // `platformHandler` ends the process on a fatal error, so it runs last.
      ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
        let timer: ReturnType<typeof setTimeout>;

        function forwardError(): void {
          clearTimeout(timer);
          platformHandler(error, isFatal);
        }

        new Promise<void>((resolve, reject) => {
          timer = setTimeout(resolve, LISTENER_TIMEOUT_MS);
          listener(error).then(resolve, reject);
        }).then(forwardError, forwardError);
      });
    },
  };
}
