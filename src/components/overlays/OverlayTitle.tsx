import type { ReactNode } from 'react';
import type { Text } from 'react-native';
import AppText from '../AppText';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';

interface OverlayTitleProps {
  title: string;
}

export default function OverlayTitle({ title }: OverlayTitleProps): ReactNode {
  const titleRef = useAccessibilityFocus<Text>(title);
  return (
    <AppText ref={titleRef} role="heading" variant="dialogTitle">
      {title}
    </AppText>
  );
}
