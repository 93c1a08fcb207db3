import { Linking } from 'react-native';

import { translate } from '@/localization/translate';
import { getServices } from '@/services/services';
import { showToast } from '@/store/useToastStore';

export async function openPrivacyPolicy(): Promise<void> {
  const url = getServices().privacyPolicyUrl;
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ tone: 'error', message: translate('about.openFailed', { url }) });
  }
}
