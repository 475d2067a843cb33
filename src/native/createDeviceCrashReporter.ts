import Config from 'react-native-config';
import type { CrashReporter } from '../crash/crashReporter';

/** Posts each report as JSON to `CRASH_REPORT_URL`. Sends nothing unless that is an HTTPS URL. */
export function createDeviceCrashReporter(): CrashReporter {
  const url = Config.CRASH_REPORT_URL;

  return {
    async record({ name, stackFrames }, { extension, sizeBucket }) {
      if (!url?.startsWith('https://')) {
        return;
      }
      await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        credentials: 'omit',
        body: JSON.stringify({ name, stackFrames, extension, sizeBucket }),
      });
    },
  };
}
