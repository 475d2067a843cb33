import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { clearRecentFiles } from '../../editor/open/recentFileActions';
import { useRuntime } from '../../services/RuntimeContext';
import { spacing } from '../../theme';
import Button from '../Button';
import MessageView from '../MessageView';
import SectionTitle from '../SectionTitle';
import RecentFileRow from './RecentFileRow';

const CLOCK_INTERVAL_MS = 30_000;

function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export default function RecentFileList(): ReactNode {
  const runtime = useRuntime();
  const entries = useStore(runtime.recentFiles);
  const now = useCurrentTime();
  if (entries.length === 0) {
    return (
      <MessageView
        icon="file-code"
        message={'No recent files.\nOpen or create a YAML file.'}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <View style={styles.header}>
        <SectionTitle title="Recent" />
        <Button
          label="Clear history"
          variant="text"
          onPress={() => void clearRecentFiles(runtime)}
        />
      </View>
      {entries.map(entry => (
        <RecentFileRow key={entry.uri} entry={entry} now={now} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
