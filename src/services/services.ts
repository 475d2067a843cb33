import type { ComponentType } from 'react';
import type { AdService } from '../ads/adService';
import type { Connectivity } from '../connectivity/connectivity';
import type { CrashReporter, UncaughtErrors } from '../crash/crashReporter';
import type { BackButton } from '../dialogs/backButton';
import type { EditorWebViewProps } from '../editor/editorWebView';
import type { FileStore } from '../files/fileStore';
import type { KeyValueStorage } from '../storage/keyValueStorage';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  fileStore: FileStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  adService: AdService;
  crashReporter: CrashReporter;
  uncaughtErrors: UncaughtErrors;
  backButton: BackButton;
  EditorWebView: ComponentType<EditorWebViewProps>;
  /** Whether the renderer has `Animated`'s native driver. True on a device. */
  hasNativeAnimations: boolean;
}
