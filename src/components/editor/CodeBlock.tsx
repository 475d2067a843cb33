import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyntaxSpan } from '../../syntax/types';
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from '../../theme';
import AppText from '../AppText';
import CodeText from '../CodeText';

interface CodeLine {
  lineNumber: number;
  text: string;
  spans?: SyntaxSpan[];
  /** Marks the line of a diagnostic. */
  tone?: Tone;
  /** Marks a line of a diff. */
  change?: 'removed' | 'added';
}

interface CodeBlockProps {
  lines: CodeLine[];
}

interface CodeRowProps extends CodeLine {
  digitCount: number;
}

const MAX_CONTEXT_ROW_COUNT = 2;

const CHANGE_STYLES = {
  removed: { sign: ' -', tone: 'error' },
  added: { sign: ' +', tone: 'success' },
} as const;

function CodeRow({
  lineNumber,
  text,
  spans,
  change,
  digitCount,
  ...line
}: CodeRowProps): ReactNode {
  const { colors } = useTheme();
  const { sign, tone } = change
    ? CHANGE_STYLES[change]
    : { sign: '', tone: line.tone };
  const { content, container } = TONE_COLORS[tone ?? 'neutral'];
  return (
    <View
      accessible
      aria-label={`Line ${lineNumber}${change ? `, ${change}` : ''}: ${text}`}
      style={[styles.row, tone && { backgroundColor: colors[container] }]}
    >
      <AppText variant="code" color={content} style={styles.gutter}>
        {String(lineNumber).padStart(digitCount) + sign}
      </AppText>
      <CodeText
        text={text}
        spans={spans}
        numberOfLines={tone ? undefined : MAX_CONTEXT_ROW_COUNT}
        style={styles.code}
      />
    </View>
  );
}

/** Numbered lines of YAML. They wrap, so that the end of a marked line is in view. */
export default function CodeBlock({ lines }: CodeBlockProps): ReactNode {
  const { colors } = useTheme();
  const digitCount = Math.max(
    2,
    ...lines.map(line => String(line.lineNumber).length),
  );
  return (
    <View style={[styles.block, { backgroundColor: colors.background }]}>
      {lines.map(line => (
        <CodeRow
          key={`${line.change}${line.lineNumber}`}
          {...line}
          digitCount={digitCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.sm, borderRadius: radius.field },
  code: { flex: 1, textAlign: 'left' },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  gutter: { fontSize: 13 },
});
