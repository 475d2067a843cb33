import { useWindowDimensions } from 'react-native';
import { useSetting } from '../../services/RuntimeContext';

/** Returns the font size setting in dp, with the system font scale applied. */
export function useEditorFontSize(): number {
  return useSetting('fontSize') * useWindowDimensions().fontScale;
}
