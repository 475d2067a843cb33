import type { Text } from '@codemirror/state';
import type { WorkerTask } from '../src/editor/protocol';
import { createChunkEncoder } from './worker/textChunks';
import type { WorkerRequest, WorkerResponse } from './worker/types';

export const TASK_TIMEOUT_MS = 60_000;

interface PendingRequest {
  resolve: (response: WorkerResponse) => void;
  timeoutId: ReturnType<typeof setTimeout>;
}

export interface WorkerClient {
  /** Resolves to null if the task throws, the worker fails or `TASK_TIMEOUT_MS` passes. */
  sendRequest: (task: WorkerTask, text: Text) => Promise<WorkerResponse>;
}

/** Calls `createWorker` on the first request, and on the first one after each failure. */
export function createWorkerClient(createWorker: () => Worker): WorkerClient {
  let worker: Worker | null = null;
  let encodeText = createChunkEncoder();
  const pendingRequests: PendingRequest[] = [];

  function resolveOldestRequest(response: WorkerResponse): void {
    const request = pendingRequests.shift();
    clearTimeout(request?.timeoutId);
    request?.resolve(response);
  }

  function terminateWorker(): void {
    worker?.terminate();
    worker = null;
    encodeText = createChunkEncoder();
    while (pendingRequests.length > 0) resolveOldestRequest(null);
  }

  function startWorker(): Worker {
    const newWorker = createWorker();
    newWorker.onmessage = (event: MessageEvent<WorkerResponse>) =>
      resolveOldestRequest(event.data);
    newWorker.onerror = terminateWorker;
    return newWorker;
  }

  return {
    sendRequest: (task, text) =>
      new Promise(resolve => {
        const timeoutId = setTimeout(terminateWorker, TASK_TIMEOUT_MS);
        pendingRequests.push({ resolve, timeoutId });
        // An engine that blocks the worker either throws here or fires `error` later.
        try {
          worker ??= startWorker();
          const request: WorkerRequest = { task, chunks: encodeText(text) };
          worker.postMessage(request);
        } catch {
          terminateWorker();
        }
      }),
  };
}
