import type { FollowUpTrigger } from '../../api/generated';
import { FollowUpEditorScreen } from '../../screens/followUps/FollowUpEditorScreen';
import { FollowUpsScreen } from '../../screens/followUps/FollowUpsScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type FollowUpsParamList = {
  FollowUps: undefined;
  FollowUpEditor: { ruleId?: string; trigger?: FollowUpTrigger } | undefined;
};

export const followUpsRoutes: FeatureRoutes = {
  paths: { FollowUps: 'follow-ups', FollowUpEditor: 'follow-up-editor' },
  ownerScreens: (
    <>
      <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
      <Stack.Screen
        name="FollowUpEditor"
        component={FollowUpEditorScreen}
        getId={({ params }) => params?.ruleId}
        options={MODAL_SCREEN_OPTIONS}
      />
    </>
  ),
};
