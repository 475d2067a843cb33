import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';

interface LicenseRowProps {
  packageName: string;
  licenseText: string;
}

export default function LicenseRow({
  packageName,
  licenseText,
}: LicenseRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section style={styles.section}>
      <ListRow
        label={packageName}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        accessory={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="onSurfaceVariant"
            size={20}
          />
        }
      />
      {isExpanded && (
        <AppText
          selectable
          variant="caption"
          color="onSurfaceVariant"
          style={styles.license}
        >
          {licenseText}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
  license: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
