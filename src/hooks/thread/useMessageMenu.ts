import { useTranslation } from 'react-i18next';

import { useActionMenu, type MenuAction } from '../../components/ui';
import { triggerHaptic } from '../../utils/haptics';
import { useLinkActions } from '../useLinkActions';

const MAX_EXCERPT_LENGTH = 80;

function createExcerpt(body: string): string {
  // Array.from splits by code point, so the excerpt does not end in half of a surrogate pair.
  const characters = Array.from(body.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}${ellipsis}`;
}

/** Returns a function that shows Copy, if there is a `body`, followed by `otherActions`. */
export function useMessageMenu(): (body: string, otherActions: MenuAction[]) => void {
  const { t } = useTranslation('thread');
  const showActionMenu = useActionMenu();
  const { copyText } = useLinkActions();

  return (body, otherActions) => {
    const copyAction: MenuAction = {
      label: t('message.copy'),
      icon: 'copy-outline',
      onPress: () => copyText(body),
    };
    const actions = body === '' ? otherActions : [copyAction, ...otherActions];
    if (actions.length > 0) {
      triggerHaptic('medium');
      // The menu covers the newest messages, so it quotes the one that it applies to.
      const message =
        body === '' ? undefined : t('message.quote', { excerpt: createExcerpt(body) });
      showActionMenu({ message, actions });
    }
  };
}
