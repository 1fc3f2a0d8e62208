import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import type { Channel, ChannelKind } from '../../../api/generated';
import { useLinkActions } from '../../../hooks/useLinkActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button, ChannelIcon, FormBody, FormError, PageHeading, type ButtonProps } from '../../ui';

export interface GuideProps {
  /** Called once the server has accepted the credentials. */
  onSubmitted: (channel: Channel) => void;
}

interface GuideLayoutProps extends PropsWithChildren {
  kind: ChannelKind;
  title: string;
  description: string;
  action?: ButtonProps;
  errorMessage?: string;
  /** Takes the place of the button on a page without an `action`. */
  status?: ReactNode;
}

export function GuideLayout({
  kind,
  title,
  description,
  action,
  errorMessage,
  status,
  children,
}: GuideLayoutProps): ReactElement {
  const isOnline = useIsOnline();
  const footer = action && (
    <>
      <FormError message={errorMessage} />
      <Button disabled={!isOnline} {...action} />
    </>
  );
  return (
    <FormBody footer={footer ?? status}>
      <PageHeading
        tile={<ChannelIcon kind={kind} size={56} />}
        title={title}
        description={description}
      />
      {children}
    </FormBody>
  );
}

interface OpenLinkButtonProps {
  label: string;
  url: string;
}

export function OpenLinkButton({ label, url }: OpenLinkButtonProps): ReactElement {
  const { openLink } = useLinkActions();
  return (
    <Button
      variant="secondary"
      size="small"
      label={label}
      trailingIcon="open-outline"
      className="self-start"
      onPress={() => openLink(url)}
    />
  );
}
