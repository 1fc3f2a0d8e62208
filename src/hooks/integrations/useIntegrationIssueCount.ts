import { useIntegrations } from '../booking/useIntegrations';
import { useChannels } from './useChannels';

export function useIntegrationIssueCount(): number {
  const { data: channels = [] } = useChannels();
  const { data: integrations = [] } = useIntegrations();
  return [...channels, ...integrations].filter(({ status }) => status === 'error').length;
}
