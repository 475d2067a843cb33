import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { openOverlay } from '../../dialogs/dialogStore';
import { showValidation } from '../../editor/diagnostics/diagnosticActions';
import { requestSave } from '../../editor/save/saveDocument';
import { closeSearch, openSearch } from '../../editor/search/searchActions';
import { redoEdit, undoEdit } from '../../editor/session/editActions';
import {
  useIsPending,
  useRuntime,
  useSession,
} from '../../services/RuntimeContext';
import { spacing } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';

const MIN_WIDTH_FOR_SAVE_ICON = 340;

export default function EditorToolbar(): ReactNode {
  const runtime = useRuntime();
  const { width, fontScale } = useWindowDimensions();
  const canUndo = useSession(session => session.undoStack.length > 0);
  const canRedo = useSession(session => session.redoStack.length > 0);
  const dirty = useSession(session => session.dirty);
  const isSaving = useIsPending(runtime.saving);
  const isSearchOpen = useStore(runtime.search, search => search.isOpen);
  return (
    <View style={styles.toolbar}>
      <IconButton
        label="Undo"
        icon="undo-2"
        disabled={!canUndo}
        onPress={() => undoEdit(runtime)}
      />
      <IconButton
        label="Redo"
        icon="redo-2"
        disabled={!canRedo}
        onPress={() => redoEdit(runtime)}
      />
      <IconButton
        label="Search"
        icon="search"
        isExpanded={isSearchOpen}
        onPress={() =>
          isSearchOpen ? closeSearch(runtime) : openSearch(runtime)
        }
      />
      <IconButton
        label="Validate"
        icon="list-checks"
        onPress={() => showValidation(runtime)}
      />
      <Button
        label="Save"
        size="small"
        variant={dirty ? 'filled' : 'tonal'}
        icon={width / fontScale >= MIN_WIDTH_FOR_SAVE_ICON ? 'save' : undefined}
        isBusy={isSaving}
        onPress={() => void requestSave(runtime, 'save')}
        style={styles.saveButton}
      />
      <IconButton
        label="More options"
        icon="ellipsis-vertical"
        onPress={() => openOverlay(runtime.dialogs, 'menu')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  saveButton: { marginLeft: 'auto' },
});
