import { applyTimeout } from './applyTimeout';
import { areBytesEqual } from './areBytesEqual';
import type { FileErrorCode, FileReference, FileStore } from './fileStore';
import { getErrorCode, readFile } from './readFile';

// Some providers publish a write late, so a mismatch is read again after each delay.
const READ_BACK_DELAYS_MS = [100, 400, 1000];

/** `MISMATCH`: the write succeeded, but the file does not read back as written. */
export type WriteErrorCode = FileErrorCode | 'MISMATCH';

type WriteAttempt =
  { ok: true; file: FileReference } | { ok: false; code: WriteErrorCode };

/** `unconfirmed`: the provider may still publish the write. */
export type FileCondition = 'intact' | 'damaged' | 'unconfirmed';

type WriteResult =
  | { ok: true; file: FileReference }
  | { ok: false; code: WriteErrorCode; fileCondition: FileCondition };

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

async function waitForContent(
  fileStore: FileStore,
  file: FileReference,
  expectedBytes: Uint8Array,
): Promise<boolean> {
  for (const delayMs of READ_BACK_DELAYS_MS) {
    if (await hasContent(fileStore, file, expectedBytes)) return true;
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
  return hasContent(fileStore, file, expectedBytes);
}

async function writeAndVerify(
  fileStore: FileStore,
  target: FileReference,
  bytes: Uint8Array,
): Promise<WriteAttempt> {
  try {
    const file = await applyTimeout(fileStore.write(target, bytes));
    const isVerified = await applyTimeout(
      waitForContent(fileStore, file, bytes),
    );
    return isVerified ? { ok: true, file } : { ok: false, code: 'MISMATCH' };
  } catch (error) {
    return { ok: false, code: getErrorCode(error) };
  }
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
  // A write that timed out may still be running, so no second one is started.
  if (attempt.code === 'TIMEOUT')
    return { ...attempt, fileCondition: 'unconfirmed' };
  if (!previousBytes) return { ...attempt, fileCondition: 'damaged' };

  const current = await readFile(fileStore, file, previousBytes.length);
  if (current.ok && areBytesEqual(current.bytes, previousBytes)) {
    return {
      ...attempt,
      fileCondition: attempt.code === 'MISMATCH' ? 'unconfirmed' : 'intact',
    };
  }
  const restoration = await writeAndVerify(fileStore, file, previousBytes);
  return { ...attempt, fileCondition: restoration.ok ? 'intact' : 'damaged' };
}
