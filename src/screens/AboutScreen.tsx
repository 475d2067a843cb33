import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AppText from '../components/AppText';
import Screen from '../components/Screen';
import Section from '../components/Section';
import AppLogo from '../components/settings/AppLogo';
import LinkRow from '../components/settings/LinkRow';
import { showSnackbar } from '../dialogs/dialogStore';
import { appVersion } from '../generated/about';
import { useRuntime } from '../services/RuntimeContext';
import { spacing } from '../theme';

export default function AboutScreen(): ReactNode {
  const { ads, dialogs } = useRuntime();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isPrivacyOptionsRequired = useStore(
    ads.store,
    state => state.isPrivacyOptionsRequired,
  );

  async function showPrivacyOptions(): Promise<void> {
    if (!(await ads.showPrivacyOptions())) {
      showSnackbar(
        dialogs,
        'Couldn’t load the privacy options. Try again later.',
      );
    }
  }

  return (
    <Screen title="About" onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <Section cardStyle={styles.identity}>
          <AppLogo />
          <View style={styles.names}>
            <AppText variant="dialogTitle">Yamloft</AppText>
            <AppText color="onSurfaceVariant">{`Version ${appVersion}`}</AppText>
          </View>
        </Section>
        <Section title="What stays on your device">
          <AppText style={styles.paragraph}>
            Your files are edited and checked on this device, and are never
            uploaded. Yamloft keeps no copy of them: the recent list holds only
            names and locations.
            {'\n\n'}A crash report never includes text or a file name, only the
            file’s extension and rough size.
          </AppText>
        </Section>
        <Section title="What the ad network receives">
          <AppText style={styles.paragraph}>
            Ads come from Google AdMob. It receives your IP address, device
            details, an advertising ID where you allow it, and how you interact
            with its ads. It never receives your files or their names.
          </AppText>
        </Section>
        <Section>
          {isPrivacyOptionsRequired && (
            <LinkRow
              label="Ad privacy options"
              icon="shield-check"
              onPress={() => void showPrivacyOptions()}
            />
          )}
          <LinkRow
            label="Open-source notices"
            icon="scale"
            onPress={() => navigation.navigate('Notices')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  names: { flex: 1 },
  paragraph: { padding: spacing.lg },
});
