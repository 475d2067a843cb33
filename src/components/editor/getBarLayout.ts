const MIN_WIDE_WIDTH = 600;
const MIN_HEIGHT_FOR_STATUS_BARS = 320;
const MIN_HEIGHT_FOR_SEARCH_WITH_TOOLBAR = 340;
const MIN_HEIGHT_FOR_SEARCH_WITH_ALL_BARS = 560;

interface BarLayout {
  /** The header and the toolbar share a row. */
  isWide: boolean;
  hasHeader: boolean;
  hasToolbar: boolean;
  /** The caret bar and the offline banner. */
  hasStatusBars: boolean;
}

/** Chooses the bars that leave room for the text in a size that excludes the keyboard. */
export function getBarLayout(
  { width, height }: { width: number; height: number },
  isSearchOpen: boolean,
): BarLayout {
  const isWide = width >= MIN_WIDE_WIDTH;
  if (!isSearchOpen) {
    return {
      isWide,
      hasHeader: true,
      hasToolbar: true,
      hasStatusBars: height >= MIN_HEIGHT_FOR_STATUS_BARS,
    };
  }
  const hasToolbar = height >= MIN_HEIGHT_FOR_SEARCH_WITH_TOOLBAR;
  const hasAllBars = height >= MIN_HEIGHT_FOR_SEARCH_WITH_ALL_BARS;
  return {
    isWide,
    hasHeader: isWide ? hasToolbar : hasAllBars,
    hasToolbar,
    hasStatusBars: hasAllBars,
  };
}
