import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getHunkKeyPath,
  revertHunk,
  type Review,
} from '../../../editor/reviewChanges';
import type { Hunk } from '../../../review/diffTexts';
import { formatHunk } from '../../../review/formatHunk';
import { useRuntime } from '../../../services/RuntimeContext';
import { formatCount } from '../../../text/formatCount';
import { formatKeyPath } from '../../../text/formatKeyPath';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import CodeBlock from '../CodeBlock';

const MAX_LINE_COUNT = 40;
const MAX_PATH_LENGTH = 38;

interface HunkViewProps {
  review: Review;
  hunk: Hunk;
}

export default function HunkView({ review, hunk }: HunkViewProps): ReactNode {
  const runtime = useRuntime();
  const { lines, omittedLineCount } = useMemo(
    () => formatHunk(hunk, MAX_LINE_COUNT),
    [hunk],
  );
  const keyPath = useMemo(() => getHunkKeyPath(review, hunk), [review, hunk]);
  const title = formatKeyPath(keyPath, MAX_PATH_LENGTH) || `Line ${hunk.line}`;
  return (
    <View style={styles.hunk}>
      <View style={styles.header}>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.title}
        >
          {title}
        </AppText>
        <Button
          label="Revert"
          variant="text"
          size="small"
          accessibilityHint={`Undoes the change at line ${hunk.line}`}
          onPress={() => revertHunk(runtime, review, hunk)}
        />
      </View>
      <CodeBlock lines={lines} />
      {omittedLineCount > 0 && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.omitted}
        >
          {`and ${formatCount(omittedLineCount, 'more line')}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hunk: { paddingBottom: spacing.sm },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  omitted: { marginTop: spacing.xs },
});
