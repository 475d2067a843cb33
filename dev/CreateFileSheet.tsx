import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Button from '../src/components/Button';
import BottomSheet from '../src/components/overlays/BottomSheet';
import SheetHeader from '../src/components/overlays/SheetHeader';
import TextField from '../src/components/TextField';

interface CreateFileSheetProps {
  suggestedName: string;
  onClose: (fileName: string | null) => void;
}

export default function CreateFileSheet({
  suggestedName,
  onClose,
}: CreateFileSheetProps): ReactNode {
  const [fileName, setFileName] = useState(suggestedName);
  return (
    <BottomSheet
      label="Save to Documents"
      header={
        <SheetHeader
          title="Save to Documents"
          subtitle="A file with the same name is replaced."
        />
      }
    >
      <TextField
        label="File name"
        value={fileName}
        autoFocus
        selectTextOnFocus
        onChangeText={setFileName}
      />
      <View>
        <Button
          label="Create"
          disabled={fileName.trim() === ''}
          onPress={() => onClose(fileName)}
        />
        <Button label="Cancel" variant="text" onPress={() => onClose(null)} />
      </View>
    </BottomSheet>
  );
}
