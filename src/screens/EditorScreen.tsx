import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import EditorLayout from '../components/editor/EditorLayout';
import EditorOverlays from '../components/editor/EditorOverlays';
import { confirmLeave } from '../editor/close/closeDocument';
import {
  useIsPending,
  useRuntime,
  useSession,
} from '../services/RuntimeContext';

/** Intercepts Back, Close and iOS swipe-back. It is a component so that only it re-renders with `dirty`. */
function LeaveGuard(): null {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const dirty = useSession(session => session.dirty);
  const isSaving = useIsPending(runtime.saving);
  usePreventRemove(dirty || isSaving, ({ data }) => {
    void confirmLeave(runtime).then(canLeave => {
      // A repeated Back shares one answer, and only the first may remove the route.
      if (canLeave && navigation.isFocused()) navigation.dispatch(data.action);
    });
  });
  return null;
}

export default function EditorScreen(): ReactNode {
  const navigation = useNavigation();
  const closeEditor = () => navigation.goBack();
  return (
    <>
      <LeaveGuard />
      <EditorOverlays onClose={closeEditor}>
        <EditorLayout onBack={closeEditor} />
      </EditorOverlays>
    </>
  );
}
