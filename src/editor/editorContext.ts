import type { StoreApi } from 'zustand';
import type { AdController } from '../ads/createAdController';
import type { ConnectivityStore } from '../connectivity/connectivityStore';
import type { DialogStore } from '../dialogs/dialogStore';
import type { FileStore } from '../files/fileStore';
import type { RecentFilesStore } from '../files/recentFiles';
import type { SettingsStore } from '../settings/settings';
import type { ValidationResult } from '../validation/types';
import type { ExclusiveOperation } from './exclusiveOperation';
import type { PageConnection } from './page/PageConnection';
import type { SearchStore } from './search/searchStore';
import type { SessionStore } from './session/sessionStore';

export interface OpenRequest {
  /** `picker`, or the URI of a recent or incoming file. */
  source: string;
}

export interface ValidationRun {
  text: string;
  /** Null if the page or its worker failed. */
  result: ValidationResult | null;
}

/** The stores and services that the editor's actions work on. */
export interface EditorContext {
  fileStore: FileStore;
  ads: AdController;
  connectivity: ConnectivityStore;
  dialogs: DialogStore;
  recentFiles: RecentFilesStore;
  settings: SettingsStore;
  session: SessionStore;
  search: SearchStore;
  page: PageConnection;
  /** The newest request to open a file. It supersedes any earlier one. */
  opening: StoreApi<{ request: OpenRequest | null }>;
  saving: ExclusiveOperation<boolean>;
  leaving: ExclusiveOperation<boolean>;
  validating: ExclusiveOperation<ValidationRun>;
}
