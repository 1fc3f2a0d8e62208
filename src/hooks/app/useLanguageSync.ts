import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCurrentUser } from '../../api/generated';
import { selectInterfaceLanguage, type InterfaceLanguage } from '../../i18n/languages';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOnline } from '../useIsOnline';

/** Stores the interface language on the server, which writes pushes and mail in it. */
export function useLanguageSync(): void {
  const queryClient = useQueryClient();
  const { i18n } = useTranslation();
  const interfaceLanguage = selectInterfaceLanguage([i18n.language]);
  const storedLanguage = useCurrentUser().language;
  const isOnline = useIsOnline();

  const { mutate: saveLanguage } = useMutation({
    mutationFn: (language: InterfaceLanguage) => updateCurrentUser({ body: { language } }),
    // Cached responses contain text in the previous language.
    onSuccess: () => queryClient.invalidateQueries(),
  });

  // A change of storedLanguage is no trigger: two phones would overwrite each other indefinitely.
  const syncLanguage = useEffectEvent((language: InterfaceLanguage) => {
    if (language !== storedLanguage) {
      saveLanguage(language);
    }
  });

  useEffect(() => {
    if (isOnline) {
      syncLanguage(interfaceLanguage);
    }
  }, [interfaceLanguage, isOnline]);
}
