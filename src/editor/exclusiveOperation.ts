import { createStore, type StoreApi } from 'zustand';

/** An asynchronous operation of which one run at most is pending. */
export type ExclusiveOperation<Result> = StoreApi<{
  pending: Promise<Result> | null;
}>;

export function createExclusiveOperation<Result>(): ExclusiveOperation<Result> {
  return createStore<{ pending: Promise<Result> | null }>(() => ({
    pending: null,
  }));
}

export function isPending<Result>(
  operation: ExclusiveOperation<Result>,
): boolean {
  return operation.getState().pending !== null;
}

/** Calls `startRun` unless a run is pending, and returns the pending run's promise. */
export function runExclusively<Result>(
  operation: ExclusiveOperation<Result>,
  startRun: () => Promise<Result>,
): Promise<Result> {
  const pending =
    operation.getState().pending ??
    startRun().finally(() => operation.setState({ pending: null }));
  operation.setState({ pending });
  return pending;
}
