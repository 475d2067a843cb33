import type { WorkerResults, WorkerTask } from '../../src/editor/protocol';
import { queryOutline } from '../../src/outline/queryOutline';
import { validateYaml } from '../../src/validation/validateYaml';

export type TaskResult = WorkerResults[WorkerTask['kind']];

export function runTask(text: string, task: WorkerTask): TaskResult {
  switch (task.kind) {
    case 'validate':
      return validateYaml(text);
    case 'outline':
      return queryOutline(text, task.query);
  }
}
