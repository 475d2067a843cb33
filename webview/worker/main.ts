// The worker's entry point.

import { runTask } from './runTask';
import { createChunkDecoder } from './textChunks';
import type { WorkerRequest, WorkerResponse } from './types';

const decodeChunks = createChunkDecoder();

function handleRequest({ chunks, task }: WorkerRequest): WorkerResponse {
  const text = decodeChunks(chunks);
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
