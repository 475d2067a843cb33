import type { FileErrorCode } from '../src/files/fileStore';
import type { AdScript } from './createScriptedAdService';

const query = new URLSearchParams(location.search);

/** Scripted results and faults, read from the query string. docs/development.md lists them. */
export const previewOptions = {
  adScript: (query.get('ad') ?? 'failed') as AdScript,
  delayMs: Number(query.get('delay')),
  writeError: query.get('writeError') as FileErrorCode | null,
  pageFault: query.get('page') as 'stall' | 'terminate' | 'throw' | null,
};

export async function waitForScriptedDelay(): Promise<void> {
  if (previewOptions.delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, previewOptions.delayMs));
  }
}
