import { useEffect, useState } from 'react';
import type { PageConnection } from '../../../editor/page/PageConnection';
import type { OutlineQuery, OutlineResult } from '../../../outline/types';
import { useRuntime, useSession } from '../../../services/RuntimeContext';

// The window holds the page of rows that is in view, and one page on each side of it.
const PAGE_ROW_COUNT = 100;
const WINDOW_ROW_COUNT = 3 * PAGE_ROW_COUNT;

export interface LoadedOutline extends OutlineResult {
  /** The filter that produced the rows. */
  filter: string;
}

interface OutlineModel {
  filter: string;
  outline: LoadedOutline | 'loading' | 'failed';
  changeFilter: (filter: string) => void;
  toggleRow: (id: number) => void;
  loadRowsAround: (index: number) => void;
}

async function fetchOutline(
  page: PageConnection,
  query: OutlineQuery,
): Promise<LoadedOutline | 'failed'> {
  await page.waitWhileLoading();
  const outcome = await page.runTask({ kind: 'outline', query });
  if (outcome.status === 'outdated') return fetchOutline(page, query);
  return outcome.status === 'finished'
    ? { ...outcome.result, filter: query.filter }
    : 'failed';
}

/** Queries the outline in the page's worker, one window of rows at a time. */
export function useOutline(): OutlineModel {
  const { page, session } = useRuntime();
  // A reload can change the text while the sheet is open.
  const text = useSession(state => state.text);
  const [outline, setOutline] = useState<OutlineModel['outline']>('loading');
  const [query, setQuery] = useState<OutlineQuery>(() => ({
    filter: '',
    caretLine: session.getState().caret.line,
    toggledIds: [],
    firstIndex: null,
    maxRowCount: WINDOW_ROW_COUNT,
  }));

  useEffect(() => {
    let isCurrent = true;
    void fetchOutline(page, query).then(
      result => isCurrent && setOutline(result),
    );
    return () => {
      isCurrent = false;
    };
  }, [page, query, text]);

  function toggleRow(id: number): void {
    const toggledIds = query.toggledIds.includes(id)
      ? query.toggledIds.filter(toggledId => toggledId !== id)
      : [...query.toggledIds, id];
    setQuery({ ...query, toggledIds, firstIndex: getWindowStart() });
  }

  function getWindowStart(): number {
    return (
      query.firstIndex ?? (typeof outline === 'object' ? outline.firstIndex : 0)
    );
  }

  function loadRowsAround(index: number): void {
    const firstIndex =
      Math.max(0, Math.floor(index / PAGE_ROW_COUNT) - 1) * PAGE_ROW_COUNT;
    if (firstIndex !== getWindowStart()) setQuery({ ...query, firstIndex });
  }

  return {
    filter: query.filter,
    outline,
    changeFilter: filter =>
      setQuery({ ...query, filter, firstIndex: filter.trim() ? 0 : null }),
    toggleRow,
    loadRowsAround,
  };
}
