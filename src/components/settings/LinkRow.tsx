import type { ReactNode } from 'react';
import Icon, { type GlyphName } from '../Icon';
import ListRow from '../ListRow';

interface LinkRowProps {
  label: string;
  icon: GlyphName;
  onPress: () => void;
}

/** A row that leads to another screen. */
export default function LinkRow(props: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      accessory={
        <Icon name="chevron-right" color="onSurfaceVariant" size={20} />
      }
    />
  );
}
