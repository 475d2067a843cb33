import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../src/components/Button';
import IconButton from '../src/components/IconButton';
import ListRow from '../src/components/ListRow';
import BottomSheet from '../src/components/overlays/BottomSheet';
import SheetHeader from '../src/components/overlays/SheetHeader';
import { spacing } from '../src/theme';
import { getStoredFile, listFileNames, writeStoredFile } from './deviceStorage';

interface PickFileSheetProps {
  onClose: (fileName: string | null) => void;
}

async function downloadFile(fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await getStoredFile(fileName));
  link.download = fileName;
  link.click();
}

export default function PickFileSheet({
  onClose,
}: PickFileSheetProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const [fileNames, setFileNames] = useState<string[]>([]);
  useEffect(() => void listFileNames().then(setFileNames), []);

  async function importFile(file: File | undefined): Promise<void> {
    if (!file) return;
    await writeStoredFile(file.name, file, { create: true });
    onClose(file.name);
  }

  return (
    <BottomSheet
      label="Choose a file"
      header={<SheetHeader title="Choose a file" subtitle="Documents" />}
    >
      <ScrollView style={styles.list}>
        {fileNames.map(fileName => (
          <View key={fileName} style={styles.row}>
            <View style={styles.name}>
              <ListRow
                label={fileName}
                icon="file-code"
                onPress={() => onClose(fileName)}
              />
            </View>
            <IconButton
              label={`Download ${fileName}`}
              icon="download"
              onPress={() => void downloadFile(fileName)}
            />
          </View>
        ))}
      </ScrollView>
      <input
        ref={inputRef}
        type="file"
        hidden
        onChange={event => void importFile(event.target.files?.[0])}
      />
      <View>
        <Button
          label="Import from this computer"
          icon="upload"
          variant="tonal"
          onPress={() => inputRef.current?.click()}
        />
        <Button label="Cancel" variant="text" onPress={() => onClose(null)} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
