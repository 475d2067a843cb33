import { applyTimeout } from './applyTimeout';
import {
  FileError,
  type FileContent,
  type FileErrorCode,
  type FileReference,
  type FileStore,
} from './fileStore';
import { MAX_FILE_SIZE } from './limits';

export type ReadResult =
  ({ ok: true } & FileContent) | { ok: false; code: FileErrorCode };

export function getErrorCode(error: unknown): FileErrorCode {
  return error instanceof FileError ? error.code : 'IO_ERROR';
}

/** Reads `file` up to `maxBytes`, and returns a failure instead of throwing it. */
export async function readFile(
  fileStore: FileStore,
  file: FileReference,
  maxBytes = MAX_FILE_SIZE,
): Promise<ReadResult> {
  try {
    return {
      ok: true,
      ...(await applyTimeout(fileStore.read(file, maxBytes))),
    };
  } catch (error) {
    return { ok: false, code: getErrorCode(error) };
  }
}
