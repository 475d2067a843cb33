import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import Section from '../components/Section';
import FontSizeSetting from '../components/settings/FontSizeSetting';
import LinkRow from '../components/settings/LinkRow';
import ThemeSelector from '../components/settings/ThemeSelector';
import ToggleSetting from '../components/settings/ToggleSetting';
import { clearRecentFiles } from '../editor/open/recentFileActions';
import { useRuntime } from '../services/RuntimeContext';
import { radius, spacing } from '../theme';

export default function SettingsScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const hasRecentFiles = useStore(
    runtime.recentFiles,
    entries => entries.length > 0,
  );
  return (
    <Screen title="Settings">
      <ScrollView>
        <Section title="Theme" cardStyle={styles.themeCard}>
          <ThemeSelector />
        </Section>
        <Section title="Editor" cardStyle={styles.editorCard}>
          <FontSizeSetting />
          <ToggleSetting label="Syntax highlighting" name="syntaxHighlight" />
          <ToggleSetting label="Line wrapping" name="lineWrap" />
          <ToggleSetting label="Check while typing" name="checkWhileTyping" />
          <ToggleSetting
            label="Validate before save"
            name="validateBeforeSave"
          />
        </Section>
        <Section>
          <ListRow
            label="Clear recent files"
            icon="history"
            disabled={!hasRecentFiles}
            onPress={() => void clearRecentFiles(runtime)}
          />
          <LinkRow
            label="About"
            icon="info"
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  themeCard: { borderRadius: radius.sheet },
  editorCard: { paddingBottom: spacing.xs },
});
