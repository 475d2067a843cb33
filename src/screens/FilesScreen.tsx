import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button';
import RecentFileList from '../components/files/RecentFileList';
import Screen from '../components/Screen';
import { openNewDocument, openPickedFile } from '../editor/open/openDocument';
import { useRuntime } from '../services/RuntimeContext';
import { spacing } from '../theme';

export default function FilesScreen(): ReactNode {
  const runtime = useRuntime();
  const source = useStore(runtime.opening, ({ request }) => request?.source);
  // A listed file shows its progress in its own row.
  const isListed = useStore(runtime.recentFiles, entries =>
    entries.some(({ uri }) => uri === source),
  );
  return (
    <Screen title="Files">
      <View style={styles.actions}>
        <Button
          label="Open file"
          icon="folder-open"
          size="large"
          isBusy={source !== undefined && !isListed}
          onPress={() => void openPickedFile(runtime)}
          style={styles.action}
        />
        <Button
          label="New file"
          icon="plus"
          size="large"
          variant="tonal"
          onPress={() => openNewDocument(runtime)}
          style={styles.action}
        />
      </View>
      <RecentFileList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  action: { flex: 1 },
});
