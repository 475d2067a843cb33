import { areBytesEqual } from './areBytesEqual';
import type { FileErrorCode, FileReference, FileStore } from './fileStore';
import { getErrorCode } from './readFile';

// Some providers publish a write late, so a mismatch is read again after each delay.
const READ_BACK_DELAYS_MS = [100, 400, 1000];

/** `MISMATCH`: the write succeeded, but the file does not read back as written. */
export type WriteErrorCode = FileErrorCode | 'MISMATCH';

type WriteAttempt =
  { ok: true; file: FileReference } | { ok: false; code: WriteErrorCode };

export type WriteResult =
  | { ok: true; file: FileReference }
  | { ok: false; code: WriteErrorCode; hasPreviousBytes: boolean };

async function hasContent(
  fileStore: FileStore,
  file: FileReference,
  expectedBytes: Uint8Array,
): Promise<boolean> {
  try {
    const { bytes } = await fileStore.read(file, expectedBytes.length);
    return areBytesEqual(bytes, expectedBytes);
  } catch {
    return false;
  }
}

async function writeAndVerify(
  fileStore: FileStore,
  target: FileReference,
  bytes: Uint8Array,
): Promise<WriteAttempt> {
  let file: FileReference;
  try {
    file = await fileStore.write(target, bytes);
  } catch (error) {
    return { ok: false, code: getErrorCode(error) };
  }
  if (await hasContent(fileStore, file, bytes)) return { ok: true, file };
  for (const delayMs of READ_BACK_DELAYS_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    if (await hasContent(fileStore, file, bytes)) return { ok: true, file };
  }
  return { ok: false, code: 'MISMATCH' };
}

/**
 * Overwrites `file` and confirms the result by reading it back. A failed write can
 * leave a partial file, so `previousBytes`, unless null, is then restored.
 */
export async function writeFile(
  fileStore: FileStore,
  file: FileReference,
  bytes: Uint8Array,
  previousBytes: Uint8Array | null,
): Promise<WriteResult> {
  const attempt = await writeAndVerify(fileStore, file, bytes);
  if (attempt.ok) return attempt;
  const hasPreviousBytes =
    previousBytes !== null &&
    ((await hasContent(fileStore, file, previousBytes)) ||
      (await writeAndVerify(fileStore, file, previousBytes)).ok);
  return { ...attempt, hasPreviousBytes };
}
