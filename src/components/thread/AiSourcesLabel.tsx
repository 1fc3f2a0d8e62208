import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageSources } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon, Text, Touchable, type IconName } from '../ui';
import { FooterLine } from './FooterLine';

const LABEL_HIT_SLOP = { top: 14, bottom: 14 };

export function hasSources(sources: MessageSources | null): sources is MessageSources {
  return sources !== null && sources.faqs.length + sources.actions.length > 0;
}

function summarizeSources(t: TFunction<'thread'>, { faqs, actions }: MessageSources): string {
  const faqSummaries = faqs.length > 0 ? [t('sources.faqCount', { count: faqs.length })] : [];
  const actionSummaries = new Set(actions.map(({ type }) => t(`sources.summary.${type}`)));
  return [...faqSummaries, ...actionSummaries].join(', ');
}

function SourceRow({
  icon,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; text: string }>): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2 py-1.5">
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="secondary" className="shrink grow">
        {text}
      </Text>
      {children}
    </View>
  );
}

function SourceList({ sources }: { sources: MessageSources }): ReactElement {
  const { t } = useTranslation('thread');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  function describeAction({ type, date }: MessageSources['actions'][number]): string {
    const action = t(`sources.actions.${type}`);
    return date === null ? action : `${action} · ${formatDate(date)}`;
  }

  return (
    <View className="mt-1.5 max-w-[80%] self-end rounded-xl border border-border bg-elevated px-3">
      {sources.faqs.map(({ id, question }) => (
        <Touchable
          key={id}
          accessibilityLabel={t('sources.openFaq', { question })}
          onPress={() => navigation.navigate('FaqEditor', { faqId: id })}
        >
          <SourceRow icon="help-circle-outline" text={question}>
            <Icon name="chevron-forward" size={14} tone="muted" />
          </SourceRow>
        </Touchable>
      ))}
      {sources.actions.map((action, index) => (
        <SourceRow key={index} icon="calendar-outline" text={describeAction(action)} />
      ))}
    </View>
  );
}

/** Summarizes what an AI reply used and did, and expands to list it. `children` end the line. */
export function AiSourcesLabel({
  sources,
  children,
}: PropsWithChildren<{ sources: MessageSources }>): ReactElement {
  const { t } = useTranslation('thread');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <FooterLine>
        <Touchable
          accessibilityHint={t('sources.show')}
          aria-expanded={isExpanded}
          hitSlop={LABEL_HIT_SLOP}
          onPress={() => setIsExpanded(!isExpanded)}
          className="shrink flex-row items-center gap-1"
        >
          <Icon name="sparkles" size={13} tone="accent" />
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {`${t('sender.ai')} · ${summarizeSources(t, sources)}`}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} tone="muted" />
        </Touchable>
        {children}
      </FooterLine>
      {isExpanded && <SourceList sources={sources} />}
    </>
  );
}
