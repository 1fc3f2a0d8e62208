import { useTranslation } from 'react-i18next';

import { useActionMenu, type MenuAction } from '../../components/ui';
import { triggerHaptic } from '../../utils/haptics';
import { useLinkActions } from '../useLinkActions';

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
      showActionMenu({ actions });
    }
  };
}
