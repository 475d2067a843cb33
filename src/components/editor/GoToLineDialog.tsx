import { useMemo, useState, type ReactNode } from 'react';
import { CANCEL_ACTION } from '../../dialogs/dialogStore';
import { goToPosition } from '../../editor/page/selectionActions';
import { countLines } from '../../editor/text/lineEndings';
import { parseLineNumber } from '../../editor/text/parseLineNumber';
import { useRuntime, useSession } from '../../services/RuntimeContext';
import AppText from '../AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Dialog from '../overlays/Dialog';
import { useOverlay } from '../overlays/OverlayContext';
import TextField from '../TextField';

export default function GoToLineDialog(): ReactNode {
  const runtime = useRuntime();
  const { onDismiss } = useOverlay();
  const text = useSession(session => session.text);
  const lineCount = useMemo(() => countLines(text), [text]);
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);

  function changeInput(value: string): void {
    setInput(value);
    setErrorMessage(null);
  }

  function submitInput(): void {
    const line = parseLineNumber(input, lineCount);
    if (line === null) setErrorMessage(`Enter 1–${lineCount}`);
    else goToPosition(runtime, { line, col: 1 });
  }

  return (
    <Dialog
      title="Go to line"
      actions={[CANCEL_ACTION, { label: 'Go', variant: 'filled' }]}
      onAction={label => (label === 'Go' ? submitInput() : onDismiss())}
    >
      <TextField
        label="Line number"
        value={input}
        suffix={`of ${lineCount}`}
        hasError={errorMessage !== null}
        autoFocus
        inputMode="numeric"
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
      />
      {errorMessage && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </Dialog>
  );
}
