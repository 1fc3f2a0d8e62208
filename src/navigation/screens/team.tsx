import { InviteMemberScreen } from '../../screens/team/InviteMemberScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type TeamParamList = {
  Team: undefined;
  InviteMember: undefined;
};

export const teamRoutes: FeatureRoutes = {
  paths: { Team: 'team', InviteMember: 'team/invite' },
  ownerScreens: (
    <>
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen
        name="InviteMember"
        component={InviteMemberScreen}
        options={MODAL_SCREEN_OPTIONS}
      />
    </>
  ),
};
