import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../../services/RuntimeContext';
import { spacing, useTheme } from '../../theme';
import KeyboardAwareView from '../KeyboardAwareView';
import CaretBar from './CaretBar';
import EditorHeader from './EditorHeader';
import EditorSurface from './EditorSurface';
import EditorToolbar from './EditorToolbar';
import { getBarLayout } from './getBarLayout';
import KeyRow from './keyRow/KeyRow';
import OfflineBanner from './OfflineBanner';
import SearchPanel from './SearchPanel';

interface EditorLayoutProps {
  onBack: () => void;
}

export default function EditorLayout({ onBack }: EditorLayoutProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isSearchOpen = useStore(useRuntime().search, search => search.isOpen);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const { isWide, hasHeader, hasToolbar, hasStatusBars } = getBarLayout(
    size,
    isSearchOpen,
  );

  return (
    <KeyboardAwareView
      style={[
        styles.fill,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {hasStatusBars && <OfflineBanner />}
        {hasToolbar && (
          <View style={[styles.topBars, isWide && styles.wideTopBars]}>
            {hasHeader && (
              <EditorHeader onBack={onBack} style={isWide && styles.fill} />
            )}
            <EditorToolbar />
          </View>
        )}
        <SearchPanel isWide={isWide} />
        <EditorSurface />
        <View
          style={{ paddingBottom: bottom, backgroundColor: colors.surface }}
        >
          {hasStatusBars && <CaretBar width={size.width} />}
          <KeyRow />
        </View>
      </View>
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBars: { marginBottom: spacing.xs },
  wideTopBars: { flexDirection: 'row' },
});
