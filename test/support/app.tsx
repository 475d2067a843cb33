// Renders the whole app on fake services and a fake clock, and operates it as a user does.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import App from '../../App';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';

export let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2030, 0, 1) });
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
  services = createFakeServices();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs `action`, then everything that it starts and that needs no timer. */
export async function runAction(action: () => unknown) {
  await act(async () => void action());
  await advanceTime(0);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp() {
  // Without a native view, the app's SafeAreaProvider takes its metrics from these contexts.
  render(
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 360, height: 780 }}>
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 16, left: 0 }}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  await advanceTime(0);
  await advanceTime(0);
}

/** Starts a new process. Only the files and the key-value storage remain. */
export async function restartApp() {
  screen.unmount();
  const { storage, fileStore } = services;
  jest.mocked(AppState.addEventListener).mockClear();
  services = { ...createFakeServices(), storage, fileStore };
  await launchApp();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await runAction(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(state)),
  );
}

export async function returnFromBackground() {
  await setAppState('background');
  await setAppState('active');
}

export async function pressControl(role: string, name: string | RegExp) {
  await runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function selectMenuItem(name: string) {
  await pressButton('More options');
  await pressButton(name);
}

export async function fillField(label: string, text: string) {
  await runAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function storeValue(key: string, value: unknown) {
  services.storage.items.set(key, JSON.stringify(value));
}

export function getStoredValue(key: string) {
  return JSON.parse(services.storage.items.get(key) ?? 'null');
}

export function setFileContent(fileName: string, content: string | Buffer) {
  services.fileStore.files.set(fileName, Buffer.from(content));
}

export function getFileText(fileName = 'app.yml') {
  return services.fileStore.files.get(fileName)?.toString();
}

export async function pickFile(content: string | Buffer, fileName = 'app.yml') {
  setFileContent(fileName, content);
  services.fileStore.chosenName = fileName;
  await pressButton('Open file');
  services.fileStore.chosenName = null;
}

export async function launchWithFile(
  content: string | Buffer,
  fileName?: string,
) {
  await launchApp();
  await pickFile(content, fileName);
}
