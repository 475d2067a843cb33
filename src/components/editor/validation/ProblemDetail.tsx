import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../../editor/diagnostics/diagnosticActions';
import {
  getExcerpt,
  getFixPreview,
} from '../../../editor/diagnostics/excerpts';
import { convertLineEndings } from '../../../editor/text/lineEndings';
import { useSession } from '../../../services/RuntimeContext';
import { spacing } from '../../../theme';
import AppText from '../../AppText';
import CodeBlock from '../CodeBlock';

interface ProblemDetailProps {
  problem: Problem;
}

export default function ProblemDetail({
  problem,
}: ProblemDetailProps): ReactNode {
  const text = useSession(session => session.text);
  const { excerpt, fixPreview } = useMemo(() => {
    const lfText = convertLineEndings(text, '\n');
    return {
      excerpt: getExcerpt(lfText, problem).map(line =>
        line.lineNumber === problem.line
          ? { ...line, tone: problem.severity }
          : line,
      ),
      fixPreview: problem.fix && getFixPreview(lfText, problem.fix),
    };
  }, [problem, text]);

  return (
    <View style={styles.detail}>
      <AppText color="onSurfaceVariant">{problem.message}</AppText>
      <CodeBlock lines={excerpt} />
      {fixPreview && (
        <View style={styles.fix}>
          <AppText role="heading" variant="smallLabel" color="onSurfaceVariant">
            Suggested fix
          </AppText>
          <CodeBlock lines={fixPreview} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.md },
  fix: { gap: spacing.xs },
});
