import { AcceptInvitationScreen } from '../../screens/auth/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { SignedInInvitationScreen } from '../../screens/auth/SignedInInvitationScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type AuthParamList = {
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
  AcceptInvitation: { code?: string } | undefined;
};

const signedInInvitationScreen = (
  <Stack.Screen name="AcceptInvitation" component={SignedInInvitationScreen} />
);

export const authRoutes: FeatureRoutes = {
  paths: {
    SignUp: 'sign-up',
    SignIn: 'sign-in',
    ForgotPassword: 'forgot-password',
    AcceptInvitation: 'invitation',
  },
  signedOutScreens: (
    <>
      <Stack.Screen name="SignUp" component={SignUpScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen
        name="AcceptInvitation"
        component={AcceptInvitationScreen}
        getId={({ params }) => params?.code}
      />
    </>
  ),
  onboardingScreens: signedInInvitationScreen,
  memberScreens: signedInInvitationScreen,
};
