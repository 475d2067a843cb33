import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../components/Screen';
import LicenseRow from '../components/settings/LicenseRow';
import { notices } from '../generated/about';

export default function NoticesScreen(): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Screen title="Open-source notices" onBack={() => navigation.goBack()}>
      <FlatList
        data={notices}
        initialNumToRender={16}
        keyExtractor={notice => notice.packageName}
        renderItem={({ item }) => <LicenseRow {...item} />}
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}
