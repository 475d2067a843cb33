import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';
import { goToPosition } from '../../../editor/page/selectionActions';
import { useRuntime } from '../../../services/RuntimeContext';
import { MIN_TOUCH_SIZE } from '../../../theme';
import OutlineRowView from './OutlineRowView';
import type { LoadedOutline } from './useOutline';

const TREE_ROW_HEIGHT = 32;
const MATCH_ROW_HEIGHT = 56;
/** How many rows are in view above the caret's row at first. */
const LEADING_ROW_COUNT = 5;

interface OutlineListProps {
  outline: LoadedOutline;
  onToggleRow: (id: number) => void;
  onScrollToRow: (index: number) => void;
}

export default function OutlineList({
  outline,
  onToggleRow,
  onScrollToRow,
}: OutlineListProps): ReactNode {
  const runtime = useRuntime();
  const { fontScale } = useWindowDimensions();
  const isFiltered = outline.filter.trim() !== '';
  const rowHeight = Math.max(
    MIN_TOUCH_SIZE,
    (isFiltered ? MATCH_ROW_HEIGHT : TREE_ROW_HEIGHT) * fontScale,
  );
  const [initialIndex] = useState(
    isFiltered
      ? 0
      : Math.max(0, (outline.currentIndex ?? 0) - LEADING_ROW_COUNT),
  );

  function renderRow(index: number): ReactNode {
    const row =
      index >= outline.firstIndex &&
      outline.rows.at(index - outline.firstIndex);
    if (!row) return null;
    return (
      <OutlineRowView
        row={row}
        isMatch={isFiltered}
        onSelect={() => goToPosition(runtime, row)}
        onToggle={() => onToggleRow(row.id)}
      />
    );
  }

  return (
    <VirtualizedList<number>
      data={outline}
      getItemCount={() => outline.rowCount}
      getItem={(_, index) => index}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      keyExtractor={String}
      renderItem={({ index }) => (
        <View style={{ height: rowHeight }}>{renderRow(index)}</View>
      )}
      initialScrollIndex={Math.min(initialIndex, outline.rowCount - 1)}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        onScrollToRow(Math.floor(nativeEvent.contentOffset.y / rowHeight))
      }
    />
  );
}
