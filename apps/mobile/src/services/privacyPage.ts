import { Linking } from 'react-native';
import { serverUrl } from '../config/server';
import { currentLanguage, t } from '../locales/translate';
import { showToast } from '../stores/overlays';

/** In a browser it opens a new tab, so that the app keeps its place. */
export const openPrivacyPage = () =>
  Linking.openURL(`${serverUrl}/privacy?lang=${currentLanguage()}`).catch(() =>
    showToast(t('auth.noBrowser'), { isFailure: true }),
  );
