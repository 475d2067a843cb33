import type { WorkerTask } from '../../src/editor/protocol';
import type { TaskResult } from './runTask';
import type { TextChunk } from './textChunks';

export interface WorkerRequest {
  task: WorkerTask;
  chunks: TextChunk[];
}

/** The worker answers its requests in order. Null means that the task threw. */
export type WorkerResponse = TaskResult | null;
