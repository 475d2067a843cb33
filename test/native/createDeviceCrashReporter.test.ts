import { config, fetchMock } from './nativeModules';
import { createDeviceCrashReporter } from '../../src/native/createDeviceCrashReporter';

const REPORT_URL = 'https://crashes.invalid/reports';
const ERROR = { name: 'TypeError', stackFrames: ['saveDocument:1:2048'] };
const CONTEXT = { extension: 'yml', sizeBucket: 'under10KB' } as const;

test('a report is posted to CRASH_REPORT_URL without cookies', async () => {
  config.CRASH_REPORT_URL = REPORT_URL;
  await createDeviceCrashReporter().record(ERROR, CONTEXT);
  expect(fetchMock).toHaveBeenCalledWith(
    REPORT_URL,
    expect.objectContaining({ method: 'POST', credentials: 'omit' }),
  );
});

test('the body holds only the four scrubbed fields', async () => {
  config.CRASH_REPORT_URL = REPORT_URL;
  const errorWithMessage = { ...ERROR, message: 'password: hunter2' };
  await createDeviceCrashReporter().record(errorWithMessage, CONTEXT);
  expect(JSON.parse(fetchMock.mock.lastCall[1].body)).toEqual({
    ...ERROR,
    ...CONTEXT,
  });
});

test.each([undefined, '', 'http://crashes.invalid/reports'])(
  'nothing is sent when CRASH_REPORT_URL is %p',
  async url => {
    config.CRASH_REPORT_URL = url;
    await createDeviceCrashReporter().record(ERROR, CONTEXT);
    expect(fetchMock).not.toHaveBeenCalled();
  },
);
