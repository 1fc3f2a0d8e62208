import type { ReactElement, ReactNode } from 'react';

import { useFileSource } from '../../hooks/thread/useFileSource';
import { Avatar } from '../ui';

interface CustomerAvatarProps {
  customer: { name: string; avatarFileId?: string | null };
  size?: number;
  badge?: ReactNode;
}

export function CustomerAvatar({ customer, size, badge }: CustomerAvatarProps): ReactElement {
  const source = useFileSource(customer.avatarFileId ?? null);
  return <Avatar name={customer.name} source={source} size={size} badge={badge} />;
}
