import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import type { RootStackParamList } from './types';

export const Stack = createStackNavigator<RootStackParamList>();

/** For an editor that slides up over the current screen and has a close button. */
export const MODAL_SCREEN_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};
