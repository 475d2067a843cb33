import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { createReview } from '../../../editor/reviewChanges';
import { requestSave } from '../../../editor/save/saveDocument';
import { useRuntime, useSession } from '../../../services/RuntimeContext';
import { formatCount } from '../../../text/formatCount';
import Button from '../../Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import BottomSheet from '../../overlays/BottomSheet';
import { useOverlay } from '../../overlays/OverlayContext';
import SheetHeader from '../../overlays/SheetHeader';
import TapGuard from '../../TapGuard';
import HunkView from './HunkView';

function formatSubtitle(hunkCount: number | undefined): string {
  if (hunkCount === undefined) return 'Comparing with the saved file…';
  return `${hunkCount === 0 ? 'No changes' : formatCount(hunkCount, 'change')} since the last save`;
}

export default function ReviewSheet(): ReactNode {
  const runtime = useRuntime();
  const { onDismiss } = useOverlay();
  const dirty = useSession(session => session.dirty);
  const savedText = useSession(session => session.savedText);
  // Null in the first render, so that the sheet appears before a slow diff starts.
  const text = useDeferredValue<string | null>(
    useSession(session => session.text),
    null,
  );
  const review = useMemo(
    () => (text === null ? null : createReview(savedText, text)),
    [savedText, text],
  );
  const subtitle = formatSubtitle(review?.hunks.length);
  useAnnouncement(review && subtitle);

  function saveChanges(): void {
    onDismiss();
    void requestSave(runtime, 'save');
  }

  return (
    <BottomSheet
      label="Review changes"
      header={<SheetHeader title="Review changes" subtitle={subtitle} />}
    >
      {review && review.hunks.length > 0 && (
        <FlatList
          data={review.hunks}
          initialNumToRender={6}
          windowSize={5}
          keyExtractor={hunk => `${hunk.savedLine}:${hunk.line}`}
          renderItem={({ item }) => <HunkView review={review} hunk={item} />}
        />
      )}
      {dirty ? (
        <Button label="Save" icon="save" onPress={saveChanges} />
      ) : (
        <Button label="Done" variant="tonal" onPress={onDismiss} />
      )}
      <TapGuard content={review} />
    </BottomSheet>
  );
}
