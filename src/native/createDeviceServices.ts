import type { Services } from '../services/services';
import { createDeviceAdService } from './createDeviceAdService';
import { createDeviceBackButton } from './createDeviceBackButton';
import { createDeviceConnectivity } from './createDeviceConnectivity';
import { createDeviceCrashReporter } from './createDeviceCrashReporter';
import { createDeviceFileStore } from './createDeviceFileStore';
import { createDeviceStorage } from './createDeviceStorage';
import { createDeviceUncaughtErrors } from './createDeviceUncaughtErrors';
import { DeviceEditorWebView } from './DeviceEditorWebView';

export function createDeviceServices(): Services {
  return {
    fileStore: createDeviceFileStore(),
    storage: createDeviceStorage(),
    connectivity: createDeviceConnectivity(),
    adService: createDeviceAdService(),
    crashReporter: createDeviceCrashReporter(),
    uncaughtErrors: createDeviceUncaughtErrors(),
    backButton: createDeviceBackButton(),
    EditorWebView: DeviceEditorWebView,
    hasNativeAnimations: true,
  };
}
