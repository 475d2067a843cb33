// The worker's entry point.

import { runTask } from './runTask';
import type { WorkerRequest, WorkerResponse } from './types';

function handleRequest({ text, task }: WorkerRequest): WorkerResponse {
  try {
    return runTask(text, task);
  } catch {
    // The error is not forwarded, because a parser message can quote the file.
    return null;
  }
}

self.addEventListener('message', (event: MessageEvent<WorkerRequest>) => {
  self.postMessage(handleRequest(event.data));
});
