import { FileError } from './fileStore';

const FILE_TIMEOUT_MS = 60_000;

/** Stops waiting for an unresponsive provider, which would otherwise block Save As and Back. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new FileError('TIMEOUT')),
      FILE_TIMEOUT_MS,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
