import type { ReactNode } from 'react';
import { formatCount } from '../../../text/formatCount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsSlow } from '../../hooks/useIsSlow';
import MessageView from '../../MessageView';
import BottomSheet from '../../overlays/BottomSheet';
import SheetHeader from '../../overlays/SheetHeader';
import ProgressView from '../../ProgressView';
import TextField from '../../TextField';
import OutlineList from './OutlineList';
import { useOutline } from './useOutline';

export default function OutlineSheet(): ReactNode {
  const { filter, outline, changeFilter, toggleRow, loadRowsAround } =
    useOutline();
  const isSlow = useIsSlow(outline === 'loading');
  const matchCount =
    typeof outline === 'object' && outline.filter.trim()
      ? formatCount(outline.rowCount, 'match', 'matches')
      : null;
  useAnnouncement(matchCount);

  function renderContent(): ReactNode {
    if (outline === 'loading')
      return isSlow && <ProgressView label="Reading the keys…" />;
    if (outline === 'failed') {
      const message =
        'The outline isn’t available. The file may be too complex, or the editor didn’t load. Your text is not affected.';
      return (
        <MessageView icon="triangle-alert" tone="warning" message={message} />
      );
    }
    if (outline.rowCount === 0) {
      return matchCount ? (
        <MessageView
          icon="search-x"
          tone="neutral"
          message={'No key or value matches.\nTry fewer words.'}
        />
      ) : (
        <MessageView
          icon="list-tree"
          tone="neutral"
          message="Keys appear here as you add them."
        />
      );
    }
    // The key resets the scroll position for each filter.
    return (
      <OutlineList
        key={outline.filter}
        outline={outline}
        onToggleRow={toggleRow}
        onScrollToRow={loadRowsAround}
      />
    );
  }

  return (
    <BottomSheet
      label="Outline"
      header={<SheetHeader title="Outline" />}
      hasFixedHeight
    >
      <TextField
        label="Find a key"
        icon="search"
        value={filter}
        suffix={matchCount}
        returnKeyType="search"
        onChangeText={changeFilter}
      />
      {renderContent()}
    </BottomSheet>
  );
}
