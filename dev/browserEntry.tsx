import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { isRightToLeft } from '@/localization/languages';
import { useLanguage } from '@/localization/useLanguage';
import { startApp } from '@/startApp';

import { getDevApiUrl } from './getDevApiUrl';
import { createStandInServices } from './standIns/createStandInServices';

/** react-native-web resolves start and end styles from the nearest `lang` prop. */
function BrowserLanguage({ children }: PropsWithChildren) {
  const lang = useLanguage();
  useEffect(() => {
    document.documentElement.lang = lang;
    // Sheets are portals, which inherit their direction from the document.
    document.documentElement.dir = isRightToLeft(lang) ? 'rtl' : 'ltr';
  }, [lang]);
  return (
    <View style={{ flex: 1 }} {...{ lang }}>
      {children}
    </View>
  );
}

const apiUrl = localStorage.getItem('tepore.dev.apiUrl') ?? getDevApiUrl(window.location.href);
const services = createStandInServices(apiUrl);

Object.assign(window, { teporeDev: { location: services.location, push: services.push } });
startApp(services, BrowserLanguage);
