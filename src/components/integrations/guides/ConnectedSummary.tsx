import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel } from '../../../api/generated';
import { useLinkActions } from '../../../hooks/useLinkActions';
import { triggerHaptic } from '../../../utils/haptics';
import {
  Button,
  Card,
  ChannelIcon,
  FormBody,
  IconTile,
  Notice,
  PageHeading,
  Section,
  Text,
} from '../../ui';

interface ConnectedSummaryProps {
  channel: Channel;
  onDone: () => void;
}

export function ConnectedSummary({
  channel: { kind, accountName, shareUrl },
  onDone,
}: ConnectedSummaryProps): ReactElement {
  const { t } = useTranslation(['integrations', 'common']);
  const { shareLink, copyText } = useLinkActions();

  useEffect(() => {
    triggerHaptic('success');
  }, []);

  return (
    <FormBody footer={<Button label={t('common:actions.done')} onPress={onDone} />}>
      <PageHeading
        tile={<IconTile icon="checkmark" variant="success" size={56} />}
        title={t('connected.title', { platform: t(`kinds.${kind}.platform`) })}
        description={t('connected.description', { accountName })}
      />
      {shareUrl !== null && (
        <Section label={t('connected.linkLabel')}>
          <Card className="gap-3">
            <View className="flex-row items-center gap-3">
              <ChannelIcon kind={kind} />
              <Text
                variant="bodyStrong"
                numberOfLines={1}
                ellipsizeMode="middle"
                className="min-w-0 flex-1"
              >
                {shareUrl.replace(/^https?:\/\//, '')}
              </Text>
            </View>
            <Text variant="secondary" tone="muted">
              {t('connected.linkHint')}
            </Text>
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="inverse"
                size="small"
                icon="share-outline"
                label={t('links.share')}
                onPress={() => shareLink(shareUrl)}
                className="grow"
              />
              <Button
                variant="secondary"
                size="small"
                icon="copy-outline"
                label={t('links.copy')}
                onPress={() => copyText(shareUrl)}
                className="grow"
              />
            </View>
          </Card>
        </Section>
      )}
      <Notice icon="sparkles" title={t('connected.tryTitle')} message={t('connected.tryMessage')} />
    </FormBody>
  );
}
