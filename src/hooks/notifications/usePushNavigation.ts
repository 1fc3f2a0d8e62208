import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useEffectEvent } from 'react';

import type { RootStackParamList } from '../../navigation/types';
import type { PushTarget } from '../../services/pushService';
import { useServices } from '../../services/services';
import { useIsOwner } from '../useCurrentUser';

/** Opens the screen of a tapped notification, and suppresses notifications of the open chat. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const isOwner = useIsOwner();

  const isOpenChat = useEffectEvent((target: PushTarget): boolean => {
    const { name, params = {} } = navigation.getState().routes.at(-1) ?? {};
    return (
      target.screen === 'chat' &&
      name === 'ChatThread' &&
      'chatId' in params &&
      params.chatId === target.chatId
    );
  });

  const openTarget = useEffectEvent((target: PushTarget): void => {
    if (target.screen === 'chat' && !isOpenChat(target)) {
      navigation.push('ChatThread', { chatId: target.chatId });
    }
    if (target.screen === 'integrations' && isOwner) navigation.navigate('Integrations');
    if (target.screen === 'settings') navigation.navigate('Settings');
  });

  useEffect(() => push.subscribeToTaps((target) => openTarget(target)), [push]);
  useEffect(() => push.setForegroundFilter((target) => !isOpenChat(target)), [push]);
}
