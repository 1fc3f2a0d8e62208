import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormScreen, OfflineBanner, Text, Wordmark } from '../ui';

interface AuthLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

function AuthLink({ question, label, onPress }: AuthLinkProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Text variant="secondary" weight="normal" tone="muted">
        {question}
      </Text>
      <Button variant="link" size="small" label={label} onPress={onPress} />
    </View>
  );
}

interface AuthLayoutProps extends PropsWithChildren {
  tagline: string;
  /** Leads from Sign up to Sign in, or the reverse. */
  link: AuthLinkProps;
}

/** The large wordmark over a short form. */
export function AuthLayout({ tagline, link, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  return (
    <FormScreen
      header={<OfflineBanner message={t('common:errors.offline')} />}
      className="w-full max-w-md justify-center gap-4 self-center px-7 py-6"
    >
      <View className="mb-4 items-center gap-1">
        <Wordmark size={62} />
        <Text tone="muted" className="text-center text-[17px] leading-[26px]">
          {tagline}
        </Text>
      </View>
      {children}
      <View className="-mt-2">
        <AuthLink {...link} />
        <AuthLink
          question={t('invitation.question')}
          label={t('invitation.title')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </View>
    </FormScreen>
  );
}
