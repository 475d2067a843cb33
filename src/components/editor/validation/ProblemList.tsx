import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  applyQuickFix,
  type Problem,
} from '../../../editor/diagnostics/diagnosticActions';
import { goToPosition } from '../../../editor/page/selectionActions';
import { useRuntime } from '../../../services/RuntimeContext';
import { spacing } from '../../../theme';
import Button from '../../Button';
import ProblemDetail from './ProblemDetail';
import ProblemRow from './ProblemRow';

interface ProblemListProps {
  problems: Problem[];
  /** False if the sheet's header already names the only problem. */
  hasRows: boolean;
}

/** Lists the problems with the selected one expanded, above the actions for that one. */
export default function ProblemList({
  problems,
  hasRows,
}: ProblemListProps): ReactNode {
  const runtime = useRuntime();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedProblem = problems.at(selectedIndex) ?? problems[0];
  const { fix, severity } = selectedProblem;
  return (
    <>
      <FlatList
        data={problems}
        extraData={selectedProblem}
        alwaysBounceVertical={false}
        renderItem={({ item, index }) => (
          <View style={item === selectedProblem && styles.expandedItem}>
            {hasRows && (
              <ProblemRow
                problem={item}
                isExpanded={item === selectedProblem}
                onPress={() => setSelectedIndex(index)}
              />
            )}
            {item === selectedProblem && <ProblemDetail problem={item} />}
          </View>
        )}
      />
      <View style={styles.actions}>
        {fix && (
          <Button
            label={fix.label}
            icon="wand-sparkles"
            onPress={() => applyQuickFix(runtime, fix)}
            style={styles.action}
          />
        )}
        <Button
          label={`Go to ${severity}`}
          variant={fix ? 'tonal' : 'filled'}
          onPress={() => goToPosition(runtime, selectedProblem)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  expandedItem: { gap: spacing.md, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 240 },
});
