import { TextLink } from '@/components/TextLink/TextLink';
import { useTranslation } from '@/localization/useTranslation';

import { openPrivacyPolicy } from './openPrivacyPolicy';

export function PrivacyPolicyLink() {
  const t = useTranslation();
  return <TextLink label={t('about.privacyPolicy')} onPress={openPrivacyPolicy} />;
}
