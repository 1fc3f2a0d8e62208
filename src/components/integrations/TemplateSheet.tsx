import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageTemplate } from '../../api/generated';
import {
  STANDARD_TEMPLATE_NAME,
  useStandardTemplate,
  useTemplates,
} from '../../hooks/integrations/useTemplates';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { fillTemplateBody } from '../../utils/fillTemplateBody';
import {
  Badge,
  Card,
  EmptyState,
  Icon,
  Notice,
  QueryContent,
  Sheet,
  SkeletonList,
  Text,
} from '../ui';

interface TemplateCardProps {
  template: MessageTemplate;
  onSelect: (template: MessageTemplate) => void;
}

function TemplateCard({ template, onSelect }: TemplateCardProps): ReactElement {
  const { t } = useTranslation('integrations');
  const text = fillTemplateBody(template.body);
  if (template.status === 'pending') {
    return (
      <Card variant="neutral" className="gap-2">
        <Text variant="bubble" tone="muted">
          {text}
        </Text>
        <Badge label={t('templates.pending')} icon="time-outline" variant="accent" />
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center gap-2" onPress={() => onSelect(template)}>
      <Text variant="bubble" numberOfLines={4} className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

interface TemplateListProps {
  channelId: string;
  templates: MessageTemplate[];
  onSelect: (template: MessageTemplate) => void;
}

function TemplateList({ channelId, templates, onSelect }: TemplateListProps): ReactElement {
  const { t } = useTranslation('integrations');
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const { body: standardBody, submission } = useStandardTemplate(channelId);
  const usableTemplates = templates.filter(({ status }) => status !== 'rejected');
  const canSubmitStandard =
    isOwner && !templates.some(({ name }) => name === STANDARD_TEMPLATE_NAME);
  return (
    <>
      {usableTemplates.map((template) => (
        <TemplateCard
          key={`${template.name}/${template.language}`}
          template={template}
          onSelect={onSelect}
        />
      ))}
      {usableTemplates.length === 0 && !canSubmitStandard && (
        <EmptyState
          isCompact
          icon="chatbox-ellipses-outline"
          variant="neutral"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        />
      )}
      {canSubmitStandard && (
        <Notice
          icon="bulb-outline"
          title={t('templates.standardTitle')}
          message={standardBody}
          action={{
            label: t('templates.submit'),
            isLoading: submission.isPending,
            disabled: !isOnline,
            onPress: () => submission.mutate(),
          }}
        />
      )}
    </>
  );
}

interface TemplateSheetProps extends Omit<TemplateListProps, 'templates'> {
  onClose: () => void;
}

export function TemplateSheet({ channelId, onSelect, onClose }: TemplateSheetProps): ReactElement {
  const { t } = useTranslation('integrations');
  const query = useTemplates(channelId);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('templates.title')}
      description={t('templates.description')}
    >
      <QueryContent
        query={query}
        isCompact
        skeleton={<SkeletonList rowCount={2} className="p-0" />}
      >
        {(templates) => (
          <TemplateList channelId={channelId} templates={templates} onSelect={onSelect} />
        )}
      </QueryContent>
    </Sheet>
  );
}
