import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useSetting } from '../services/RuntimeContext';
import { createLineSource } from '../syntax/createLineSource';
import { highlightLines } from '../syntax/highlightLines';
import type { SyntaxSpan } from '../syntax/types';
import { useTheme } from '../theme';
import AppText from './AppText';

interface CodeTextProps extends TextProps {
  text: string;
  /** By default `text` is highlighted as a line without context. */
  spans?: SyntaxSpan[];
}

/** One line of YAML, coloured as in the editor. */
export default function CodeText({
  text,
  spans,
  ...textProps
}: CodeTextProps): ReactNode {
  const { colors } = useTheme();
  const isHighlighted = useSetting('syntaxHighlight');
  const shownSpans = isHighlighted
    ? (spans ?? highlightLines(createLineSource([text]), 1, 1)[0])
    : [];
  return (
    <AppText variant="code" {...textProps}>
      {shownSpans.flatMap(({ start, end, color }, index) => [
        text.slice(index === 0 ? 0 : shownSpans[index - 1].end, start),
        <Text key={start} style={{ color: colors[color] }}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(shownSpans.at(-1)?.end)}
    </AppText>
  );
}
