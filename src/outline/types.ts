export interface OutlineQuery {
  /** "Find a key". Empty gives the tree; otherwise a flat list of matches. */
  filter: string;
  /** The caret's line: its ancestors start expanded, and its row is `isCurrent`. */
  caretLine: number;
  /** Rows whose initial expanded state the user has inverted. */
  toggledIds: number[];
  /** The window of rows to return. A null `firstIndex` centres it on the current row. */
  firstIndex: number | null;
  maxRowCount: number;
}

export interface OutlineRow {
  id: number;
  kind: 'document' | 'key' | 'item';
  /** The key, the item label, or a document title such as "Deployment · storefront" or "Document 2". */
  label: string;
  /** A scalar preview, or a child count such as "2 keys" or "1 item". */
  detail: string;
  /** The ancestors' labels, with the document title first in a multi-document file. Empty in the tree. */
  path: string[];
  /** 0 for documents, top-level keys and matches. */
  depth: number;
  line: number;
  col: number;
  isExpandable: boolean;
  isExpanded: boolean;
  isCurrent: boolean;
}

export interface OutlineResult {
  rowCount: number;
  firstIndex: number;
  rows: OutlineRow[];
  currentIndex: number | null;
}
