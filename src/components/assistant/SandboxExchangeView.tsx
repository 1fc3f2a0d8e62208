import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HandoffReason } from '../../api/generated';
import type { SandboxExchange } from '../../hooks/assistant/useSandbox';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { AiSourcesLabel, hasSources } from '../thread/AiSourcesLabel';
import { FooterLine, FooterText } from '../thread/FooterLine';
import { Bubble, Icon, Notice, type ButtonProps } from '../ui';

function HandoffNotice({
  question,
  reason,
}: {
  question: string;
  reason: HandoffReason;
}): ReactElement {
  const { t } = useTranslation(['assistant', 'thread']);
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const addFaqAction: ButtonProps = {
    label: t('test.addAnswer'),
    onPress: () => navigation.navigate('FaqEditor', { question }),
  };
  return (
    <Notice
      isAnnounced
      variant="danger"
      icon="hand-left"
      title={t('test.handoff')}
      message={t(`thread:handoff.reasons.${reason}`)}
      action={isOwner && reason === 'uncertain' ? addFaqAction : undefined}
    />
  );
}

export function SandboxExchangeView({ question, reply }: SandboxExchange): ReactElement {
  const { t } = useTranslation('assistant');
  const { text, sources, handoffReason, isActionSimulated } = reply;

  if (handoffReason !== null) {
    return (
      <>
        <Bubble sender="customer" text={question} />
        <Bubble sender="system" text={text} />
        <HandoffNotice question={question} reason={handoffReason} />
      </>
    );
  }
  return (
    <>
      <Bubble sender="customer" text={question} />
      <View>
        <Bubble sender="ai" text={text} testID="sandbox-reply" />
        {hasSources(sources) ? (
          <AiSourcesLabel sources={sources} />
        ) : (
          <FooterLine>
            <Icon name="sparkles" size={13} tone="accent" />
            <FooterText parts={[t('test.noSources')]} />
          </FooterLine>
        )}
      </View>
      {isActionSimulated && (
        <Notice variant="neutral" icon="flask-outline" title={t('test.simulatedAction')} />
      )}
    </>
  );
}
