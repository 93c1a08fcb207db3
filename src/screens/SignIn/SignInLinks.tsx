import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatServerUrl } from '@/api/serverAddress';
import { useServerStore } from '@/api/useServerStore';
import { AppText } from '@/components/AppText/AppText';
import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink/PrivacyPolicyLink';
import { TextLink } from '@/components/TextLink/TextLink';
import { useTranslation } from '@/localization/useTranslation';

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export function SignInLinks() {
  const t = useTranslation();
  const chosenUrl = useServerStore((state) => state.chosenUrl);
  return (
    <View>
      <AppText variant="secondary" color="textMuted" align="center">
        {chosenUrl
          ? t('server.current', { server: formatServerUrl(chosenUrl) })
          : t('signIn.noPassword')}
      </AppText>
      <View style={styles.links}>
        <TextLink label={t('server.useAnother')} onPress={() => router.navigate('/server')} />
        <PrivacyPolicyLink />
      </View>
    </View>
  );
}
