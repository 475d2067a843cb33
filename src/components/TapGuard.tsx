import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface TapGuardProps {
  /** The value that the guarded controls show. */
  content: unknown;
}

/** Covers its parent briefly when `content` changes, so that the second tap of a double tap cannot hit a new control. */
export default function TapGuard({ content }: TapGuardProps): ReactNode {
  const [settledContent, setSettledContent] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledContent(content),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);
  return (
    content !== settledContent && (
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
