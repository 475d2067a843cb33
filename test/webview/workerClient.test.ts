import { Text } from '@codemirror/state';
import {
  createWorkerClient,
  TASK_TIMEOUT_MS,
} from '../../webview/workerClient';

const TASK = { kind: 'validate' };
const TEXT = Text.of(['a: 1']);

function createClient() {
  const workers = [];
  const client = createWorkerClient(() => {
    workers.push({ postMessage: jest.fn(), terminate: jest.fn() });
    return workers.at(-1);
  });
  return { workers, sendRequest: () => client.sendRequest(TASK, TEXT) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts no worker before the first request', () => {
  expect(createClient().workers).toEqual([]);
});

test('matches responses to requests in order', async () => {
  const { workers, sendRequest } = createClient();
  const responses = Promise.all([sendRequest(), sendRequest()]);
  workers[0].onmessage({ data: 'first' });
  workers[0].onmessage({ data: 'second' });
  expect(await responses).toEqual(['first', 'second']);
});

test('fails a request when the worker constructor throws', async () => {
  const client = createWorkerClient(() => {
    throw new Error('SecurityError');
  });
  expect(await client.sendRequest(TASK, TEXT)).toBeNull();
});

test('fails every pending request on an error event', async () => {
  const { workers, sendRequest } = createClient();
  const responses = Promise.all([sendRequest(), sendRequest()]);
  workers[0].onerror();
  expect(await responses).toEqual([null, null]);
});

test('terminates the worker at the timeout', async () => {
  const { workers, sendRequest } = createClient();
  const response = sendRequest();
  jest.advanceTimersByTime(TASK_TIMEOUT_MS - 1);
  expect(workers[0].terminate).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(workers[0].terminate).toHaveBeenCalled();
  expect(await response).toBeNull();
});

test('starts a new worker after a timeout', async () => {
  const { workers, sendRequest } = createClient();
  sendRequest();
  jest.advanceTimersByTime(TASK_TIMEOUT_MS);
  const response = sendRequest();
  workers[1].onmessage({ data: 'result' });
  expect(await response).toBe('result');
});

test('keeps an idle worker', () => {
  const { workers, sendRequest } = createClient();
  sendRequest();
  workers[0].onmessage({ data: 'result' });
  jest.advanceTimersByTime(TASK_TIMEOUT_MS);
  expect(workers[0].terminate).not.toHaveBeenCalled();
});

test('sends the whole text to a restarted worker', () => {
  const { workers, sendRequest } = createClient();
  sendRequest();
  workers[0].onerror();
  sendRequest();
  expect(workers[1].postMessage).toHaveBeenCalledWith({
    task: TASK,
    chunks: ['a: 1'],
  });
});
