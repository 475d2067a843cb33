import { createStore, type StoreApi } from 'zustand';
import type { SearchPattern, TextRange } from '../protocol';

export interface SearchState extends SearchPattern {
  isOpen: boolean;
  replacement: string;
  /** Offsets in the exact text. */
  matches: TextRange[];
  currentIndex: number;
  /** What has changed since `matches` and `currentIndex` were computed, or null if they are current. */
  staleInput: 'pattern' | 'text' | 'selection' | null;
  /** Incremented to move the focus to the find field. */
  focusRequestCount: number;
  shouldRestoreEditorFocus: boolean;
}

export type SearchStore = StoreApi<SearchState>;

export function createSearchStore(): SearchStore {
  return createStore<SearchState>(() => ({
    isOpen: false,
    query: '',
    replacement: '',
    matchCase: false,
    wholeWord: false,
    matches: [],
    currentIndex: 0,
    staleInput: null,
    focusRequestCount: 0,
    shouldRestoreEditorFocus: false,
  }));
}
