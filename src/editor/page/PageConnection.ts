import { createStore } from 'zustand';
import type { EditorWebViewHandle } from '../editorWebView';
import type {
  DocumentVersion,
  HostMessage,
  MessageOfType,
  PageOptions,
  TextSelection,
  WorkerResults,
  WorkerTask,
} from '../protocol';
import { convertLineEndings } from '../text/lineEndings';

// Longer than the page's own worker timeout, so it ends only the wait for an unresponsive page.
const TASK_TIMEOUT_MS = 65_000;

interface PageState {
  status: 'unmounted' | 'loading' | 'ready' | 'failed';
  hasFocus: boolean;
}

/** `outdated`: the task read another text than the caller's, or the page reloaded. Run it again. */
type TaskOutcome<Result> =
  | { status: 'finished'; result: Result }
  | { status: 'outdated' }
  | { status: 'failed' };

interface PendingTask {
  version: DocumentVersion;
  settleTask: (outcome: TaskOutcome<unknown>) => void;
}

/** The host's end of the protocol: it sends messages, and tracks the document version and pending tasks. */
export class PageConnection {
  readonly store = createStore<PageState>(() => ({
    status: 'unmounted',
    hasFocus: false,
  }));
  private version: DocumentVersion = { epoch: 0, changeCount: 0 };
  private view: EditorWebViewHandle | null = null;
  private options: PageOptions | null = null;
  private taskCount = 0;
  private readonly pendingTasks = new Map<number, PendingTask>();

  setView(view: EditorWebViewHandle | null): void {
    this.view = view;
  }

  setStatus(status: PageState['status']): void {
    if (status === 'ready') {
      this.store.setState({ status });
    } else {
      this.store.setState({ status, hasFocus: false });
      this.abortTasks('failed');
    }
  }

  getVersion(): DocumentVersion {
    return this.version;
  }

  sendMessage(message: HostMessage): void {
    this.view?.postMessage(JSON.stringify(message));
  }

  sendOptions(options: PageOptions): void {
    this.options = options;
    this.sendMessage({ type: 'setOptions', options });
  }

  /** Replaces the page's text. It serves start-up, conflicts and crash recovery alike. */
  sendDocument(document: { text: string; pageSelection: TextSelection }): void {
    this.startEpoch();
    if (!this.view || !this.options) return;
    this.sendMessage({
      type: 'loadDocument',
      epoch: this.version.epoch,
      text: convertLineEndings(document.text, '\n'),
      selection: document.pageSelection,
      options: this.options,
    });
  }

  sendEdit(edit: Omit<MessageOfType<'applyEdit'>, 'type' | 'version'>): void {
    const { version } = this;
    this.startEpoch();
    this.sendMessage({ type: 'applyEdit', version, ...edit });
  }

  countPageChange(): void {
    this.version = {
      ...this.version,
      changeCount: this.version.changeCount + 1,
    };
  }

  focusEditor(): void {
    this.view?.requestFocus();
    this.sendMessage({ type: 'focusEditor' });
  }

  waitWhileLoading(): Promise<void> {
    if (this.store.getState().status !== 'loading') return Promise.resolve();
    return new Promise(resolve => {
      const unsubscribe = this.store.subscribe(({ status }) => {
        if (status === 'loading') return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Runs `task` in the page's worker, on the text that the store holds at this moment. */
  runTask<Task extends WorkerTask>(
    task: Task,
  ): Promise<TaskOutcome<WorkerResults[Task['kind']]>> {
    if (this.store.getState().status !== 'ready')
      return Promise.resolve({ status: 'failed' });
    return new Promise(resolve => {
      const taskId = ++this.taskCount;
      const timer = setTimeout(() => this.failTask(taskId), TASK_TIMEOUT_MS);
      this.pendingTasks.set(taskId, {
        version: this.version,
        settleTask: outcome => {
          clearTimeout(timer);
          this.pendingTasks.delete(taskId);
          resolve(outcome as TaskOutcome<WorkerResults[Task['kind']]>);
        },
      });
      this.sendMessage({ type: 'runTask', taskId, task });
    });
  }

  finishTask({ taskId, version, result }: MessageOfType<'taskFinished'>): void {
    const task = this.pendingTasks.get(taskId);
    if (!task) return;
    const isSameText =
      task.version.epoch === version.epoch &&
      task.version.changeCount === version.changeCount;
    task.settleTask(
      isSameText ? { status: 'finished', result } : { status: 'outdated' },
    );
  }

  failTask(taskId: number): void {
    this.pendingTasks.get(taskId)?.settleTask({ status: 'failed' });
  }

  abortTasks(status: 'outdated' | 'failed'): void {
    this.pendingTasks.forEach(task => task.settleTask({ status }));
  }

  private startEpoch(): void {
    this.version = { epoch: this.version.epoch + 1, changeCount: 0 };
  }
}
