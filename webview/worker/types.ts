import type { WorkerTask } from '../../src/editor/protocol';
import type { TaskResult } from './runTask';

export interface WorkerRequest {
  task: WorkerTask;
  text: string;
}

/** The worker answers its requests in order. Null means that the task threw. */
export type WorkerResponse = TaskResult | null;
