import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  replaceAllMatches,
  replaceCurrentMatch,
} from '../../editor/search/replaceActions';
import {
  closeSearch,
  moveToMatch,
  setSearchPattern,
} from '../../editor/search/searchActions';
import type { SearchState } from '../../editor/search/searchStore';
import { useRuntime } from '../../services/RuntimeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import Button from '../Button';
import Chip from '../Chip';
import { getSlideStyle } from '../hooks/useAnimatedProgress';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { usePresence } from '../hooks/usePresence';
import IconButton from '../IconButton';
import TextField from '../TextField';

interface SearchPanelProps {
  isWide: boolean;
}

interface SearchToggleProps {
  label: string;
  name: 'matchCase' | 'wholeWord';
}

function formatCounter({
  query,
  matches,
  currentIndex,
  staleInput,
}: SearchState): string | null {
  if (query === '') return null;
  if (matches.length > 0) return `${currentIndex + 1} of ${matches.length}`;
  return staleInput ? null : '0 of 0';
}

function FindRow(): ReactNode {
  const runtime = useRuntime();
  const search = useStore(runtime.search);
  const [hasPreviousQuery] = useState(search.query !== '');
  const counter = search.isOpen ? formatCounter(search) : null;
  const canMove =
    search.query !== '' &&
    (search.matches.length > 0 || search.staleInput !== null);
  useAnnouncement(counter && `${counter} matches`);
  return (
    <View style={styles.row}>
      <TextField
        label="Find text"
        value={search.query}
        suffix={counter}
        autoFocus
        selectTextOnFocus={hasPreviousQuery}
        returnKeyType="search"
        submitBehavior="submit"
        onChangeText={query => setSearchPattern(runtime, { query })}
        onSubmitEditing={() => moveToMatch(runtime, 'next')}
        isCode
        style={styles.field}
      />
      <IconButton
        label="Previous"
        icon="chevron-up"
        disabled={!canMove}
        onPress={() => moveToMatch(runtime, 'previous')}
      />
      <IconButton
        label="Next"
        icon="chevron-down"
        disabled={!canMove}
        onPress={() => moveToMatch(runtime, 'next')}
      />
      <IconButton
        label="Close search"
        icon="x"
        onPress={() => closeSearch(runtime)}
      />
    </View>
  );
}

function ReplaceRow(): ReactNode {
  const runtime = useRuntime();
  const replacement = useStore(runtime.search, search => search.replacement);
  const isQueryEmpty = useStore(runtime.search, search => search.query === '');
  const buttonProps = {
    variant: 'text',
    size: 'small',
    disabled: isQueryEmpty,
  } as const;
  return (
    <View style={styles.row}>
      <TextField
        label="Replace text"
        value={replacement}
        onChangeText={text => runtime.search.setState({ replacement: text })}
        isCode
        style={styles.field}
      />
      <Button
        label="Replace"
        {...buttonProps}
        onPress={() => replaceCurrentMatch(runtime)}
      />
      <Button
        label="Replace all"
        {...buttonProps}
        onPress={() => replaceAllMatches(runtime)}
      />
    </View>
  );
}

function SearchToggle({ label, name }: SearchToggleProps): ReactNode {
  const runtime = useRuntime();
  const isChecked = useStore(runtime.search, search => search[name]);
  return (
    <Chip
      label={label}
      isChecked={isChecked}
      tone={isChecked ? 'primary' : 'neutral'}
      icon={isChecked ? 'check' : undefined}
      onPress={() => setSearchPattern(runtime, { [name]: !isChecked })}
    />
  );
}

export default function SearchPanel({ isWide }: SearchPanelProps): ReactNode {
  const runtime = useRuntime();
  const isOpen = useStore(runtime.search, search => search.isOpen);
  // A new key mounts the find field again, which focuses it and selects its text.
  const focusRequestCount = useStore(
    runtime.search,
    search => search.focusRequestCount,
  );
  const { shownValue, progress } = usePresence(isOpen || null);
  useBackButton(isOpen, () => closeSearch(runtime));
  if (!shownValue) return null;
  return (
    <Animated.View
      style={[
        styles.panel,
        isWide && styles.widePanel,
        getSlideStyle(progress, -spacing.xl),
      ]}
    >
      <View style={isWide && styles.wideColumn}>
        <FindRow key={focusRequestCount} />
      </View>
      <View style={isWide && styles.wideColumn}>
        <ReplaceRow />
      </View>
      <View style={styles.toggles}>
        <SearchToggle label="Match case" name="matchCase" />
        <SearchToggle label="Whole word" name="wholeWord" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  widePanel: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  wideColumn: { flexGrow: 1, flexBasis: 280 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  field: { flex: 1 },
  toggles: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
