import { createStore, type StoreApi } from 'zustand';
import type { SearchPattern, TextRange } from '../protocol';

export interface SearchState extends SearchPattern {
  isOpen: boolean;
  replacement: string;
  /** Offsets in the exact text. */
  matches: TextRange[];
  currentIndex: number;
  /** What has changed since `matches` was computed, or null if it is current. */
  staleInput: 'pattern' | 'text' | null;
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
  }));
}
