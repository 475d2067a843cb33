import type { PersistedStore } from '../storage/createPersistedStore';
import { isNonNegativeNumber, isRecord } from '../storage/typeGuards';
import type { FileReference } from './fileStore';

const MAX_RECENT_FILE_COUNT = 20;

export interface RecentFile extends FileReference {
  lastOpenedAt: number;
  sizeBytes: number | null;
}

export type RecentFilesStore = PersistedStore<RecentFile[]>;

/** Keeps the first entry of each `uri`, and at most 20 entries. */
export function normalizeRecentFiles(entries: RecentFile[]): RecentFile[] {
  return entries
    .filter(
      (entry, index) =>
        entries.findIndex(({ uri }) => uri === entry.uri) === index,
    )
    .slice(0, MAX_RECENT_FILE_COUNT);
}

function parseRecentFile(json: unknown): RecentFile | null {
  if (!isRecord(json)) return null;
  const { uri, displayName, bookmark, lastOpenedAt, sizeBytes } = json;
  if (typeof uri !== 'string' || typeof displayName !== 'string') return null;
  if (!isNonNegativeNumber(lastOpenedAt)) return null;
  return {
    uri,
    displayName,
    bookmark: typeof bookmark === 'string' ? bookmark : null,
    lastOpenedAt,
    sizeBytes: isNonNegativeNumber(sizeBytes) ? sizeBytes : null,
  };
}

/** Reads the stored list, without its invalid entries. */
export function parseRecentFiles(json: unknown): RecentFile[] {
  if (!Array.isArray(json)) return [];
  return normalizeRecentFiles(
    json.map(parseRecentFile).filter(entry => entry !== null),
  );
}
