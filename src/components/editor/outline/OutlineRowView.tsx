import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OutlineRow } from '../../../outline/types';
import { formatKeyPath } from '../../../text/formatKeyPath';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useStyles,
  type Palette,
} from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';

const FULL_INDENT_LEVEL_COUNT = 3;
const NARROW_INDENT = 6;
const MAX_INDENT = 160;
const MAX_PATH_LENGTH = 48;

interface OutlineRowViewProps {
  row: OutlineRow;
  /** A match has its path below it, and no toggle. */
  isMatch: boolean;
  onSelect: () => void;
  onToggle: () => void;
}

/** Deep levels get a narrower step, which leaves room for their labels. */
function getIndent(depth: number): number {
  const fullLevelCount = Math.min(depth, FULL_INDENT_LEVEL_COUNT);
  const width =
    fullLevelCount * spacing.lg + (depth - fullLevelCount) * NARROW_INDENT;
  return Math.min(spacing.xxl + width, MAX_INDENT);
}

/** Keeps the first segment, which tells the documents of a file apart. */
function formatMatchPath([root, ...segments]: string[]): string {
  return formatKeyPath(
    [root, formatKeyPath(segments, MAX_PATH_LENGTH - root.length)].filter(
      Boolean,
    ),
    Infinity,
  );
}

export default function OutlineRowView({
  row,
  isMatch,
  onSelect,
  onToggle,
}: OutlineRowViewProps): ReactNode {
  const styles = useStyles(buildStyles);
  const { label, detail, path, line, isExpanded } = row;
  const isDocument = row.kind === 'document';
  const isFlush = isMatch || (isDocument && !row.isExpandable);
  const indent = isFlush ? spacing.md : getIndent(row.depth);
  return (
    <View style={[styles.row, row.isCurrent && styles.current]}>
      <Touchable
        aria-label={[label, detail, ...path, `line ${line}`]
          .filter(Boolean)
          .join(', ')}
        onPress={onSelect}
        style={[styles.target, { paddingLeft: indent }]}
      >
        <View style={styles.line}>
          <AppText
            variant={isDocument ? 'smallLabel' : 'code'}
            color={isDocument ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.detail}
          >
            {isExpanded || isDocument ? '' : detail}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {line}
          </AppText>
        </View>
        {path.length > 0 && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {formatMatchPath(path)}
          </AppText>
        )}
      </Touchable>
      {!isMatch && row.isExpandable && (
        <Touchable
          aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${label}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={[styles.toggle, { width: indent + spacing.lg }]}
        >
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-right'}
            color="onSurfaceVariant"
            size={20}
          />
        </Touchable>
      )}
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    row: { flex: 1, borderRadius: radius.field, overflow: 'hidden' },
    current: { backgroundColor: colors.primaryContainer },
    target: { flex: 1, justifyContent: 'center', paddingRight: spacing.md },
    line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    label: { flexShrink: 1 },
    detail: { flex: 1 },
    toggle: {
      position: 'absolute',
      height: '100%',
      minWidth: MIN_TOUCH_SIZE,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: spacing.xl,
    },
  });
