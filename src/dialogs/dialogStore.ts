import { createStore, type StoreApi } from 'zustand';

export type ActionVariant = 'filled' | 'tonal' | 'text' | 'destructive';

export interface DialogAction<Label extends string = string> {
  label: Label;
  variant: ActionVariant;
}

interface DialogContent<Label extends string = string> {
  title: string;
  message: string;
  actions: readonly DialogAction<Label>[];
}

interface OpenDialog extends DialogContent {
  /** Closes the dialog with the chosen action's label, or with null to dismiss it. */
  onClose: (label: string | null) => void;
}

/** An overlay of the editor that has its own content. */
export type OverlayName =
  'menu' | 'validation' | 'goToLine' | 'outline' | 'review';

export interface DialogState {
  /** Only the first is shown. */
  dialogQueue: OpenDialog[];
  overlay: OverlayName | null;
  snackbar: { message: string } | null;
  /** The number of pickers and consent forms that cover the app. */
  systemScreenCount: number;
}

export type DialogStore = StoreApi<DialogState>;

export const CANCEL_ACTION = { label: 'Cancel', variant: 'text' } as const;

export function createDialogStore(): DialogStore {
  return createStore<DialogState>(() => ({
    dialogQueue: [],
    overlay: null,
    snackbar: null,
    systemScreenCount: 0,
  }));
}

export function hasOpenDialog(state: DialogState): boolean {
  return state.dialogQueue.length > 0;
}

/** Whether a dialog, sheet, menu or system screen is open. */
export function isScreenCovered(state: DialogState): boolean {
  return (
    hasOpenDialog(state) ||
    state.overlay !== null ||
    state.systemScreenCount > 0
  );
}

/** Resolves to the label of the chosen action, or to null if the dialog is dismissed. */
export function showDialog<Label extends string>(
  store: DialogStore,
  content: DialogContent<Label>,
): Promise<Label | null> {
  return new Promise(resolve => {
    const dialog: OpenDialog = {
      ...content,
      onClose: label => {
        store.setState(({ dialogQueue }) => ({
          dialogQueue: dialogQueue.filter(other => other !== dialog),
        }));
        resolve(label as Label | null);
      },
    };
    store.setState(({ dialogQueue }) => ({
      dialogQueue: [...dialogQueue, dialog],
      overlay: null,
      snackbar: null,
    }));
  });
}

export async function showNotice(
  store: DialogStore,
  notice: Omit<DialogContent, 'actions'>,
): Promise<void> {
  await showDialog(store, {
    ...notice,
    actions: [{ label: 'OK', variant: 'filled' }],
  });
}

export function openOverlay(store: DialogStore, overlay: OverlayName): void {
  store.setState({ overlay, snackbar: null });
}

export function closeOverlay(store: DialogStore): void {
  store.setState({ overlay: null });
}

export function dismissAllOverlays(store: DialogStore): void {
  closeOverlay(store);
  for (const dialog of store.getState().dialogQueue) dialog.onClose(null);
}

export function showSnackbar(store: DialogStore, message: string): void {
  store.setState({ snackbar: { message } });
}

export function hideSnackbar(store: DialogStore): void {
  store.setState({ snackbar: null });
}

/** Counts a system screen as open until the promise of `showScreen` settles. */
export async function trackSystemScreen<Result>(
  store: DialogStore,
  showScreen: () => Promise<Result>,
): Promise<Result> {
  store.setState(state => ({ systemScreenCount: state.systemScreenCount + 1 }));
  try {
    return await showScreen();
  } finally {
    store.setState(state => ({
      systemScreenCount: state.systemScreenCount - 1,
    }));
  }
}
