import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking, Share } from 'react-native';

import { showErrorToast, showToast } from '../components/ui';

interface LinkActions {
  openLink: (url: string) => Promise<void>;
  shareLink: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export function useLinkActions(): LinkActions {
  const { t } = useTranslation('common');
  return {
    async openLink(url) {
      await Linking.openURL(url).catch(() => showErrorToast(t('links.openFailed')));
    },
    async shareLink(url) {
      await Share.share({ message: url }).catch(() => showErrorToast(t('links.shareFailed')));
    },
    async copyText(text) {
      await setStringAsync(text);
      showToast(t('links.copied'));
    },
  };
}
