import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DialogState } from '../dialogs/dialogStore';
import type { ExclusiveOperation } from '../editor/exclusiveOperation';
import { getOfflineNotice, type OfflineNotice } from '../editor/offlineNotice';
import type { EditorSession } from '../editor/session/sessionStore';
import type { Settings } from '../settings/settings';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime)
    throw new Error('useRuntime was called outside a RuntimeContext provider');
  return runtime;
}

export function useSession<Value>(
  selector: (session: EditorSession) => Value,
): Value {
  return useStore(useRuntime().session, selector);
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useRuntime().settings, settings => settings[name]);
}

export function useDialogs<Value>(
  selector: (state: DialogState) => Value,
): Value {
  return useStore(useRuntime().dialogs, selector);
}

export function useIsPending<Result>(
  operation: ExclusiveOperation<Result>,
): boolean {
  return useStore(operation, state => state.pending !== null);
}

export function useOfflineNotice(): OfflineNotice {
  const isOffline = useStore(
    useRuntime().connectivity,
    state => state.isOffline,
  );
  return useSession(session => getOfflineNotice(isOffline, session));
}
