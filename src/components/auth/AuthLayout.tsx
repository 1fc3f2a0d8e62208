import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormSubmit } from '../../hooks/useFormSubmit';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Button, FormScreen, OfflineBanner, SubmitButton, Text, Wordmark } from '../ui';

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
  submitLabel: string;
  submission: FormSubmit;
  /** Leads from Sign up to Sign in, or the reverse. */
  link: AuthLinkProps;
}

/** The large wordmark over a short form. */
export function AuthLayout({
  tagline,
  submitLabel,
  submission,
  link,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const isCompactHeight = useIsCompactHeight();
  return (
    <FormScreen
      header={<OfflineBanner message={t('common:errors.offline')} />}
      className={mergeClassNames(
        'w-full max-w-md justify-center self-center px-7',
        isCompactHeight ? 'gap-3 py-3' : 'gap-4 py-6',
      )}
    >
      <View className={mergeClassNames('items-center gap-1', !isCompactHeight && 'mb-4')}>
        <Wordmark size={isCompactHeight ? 44 : 62} />
        <Text tone="muted" className="text-center text-[17px] leading-[26px]">
          {tagline}
        </Text>
      </View>
      {children}
      <View className="mt-1 gap-3">
        <SubmitButton label={submitLabel} submission={submission} />
      </View>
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
