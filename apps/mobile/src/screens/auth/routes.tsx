import { RootStack } from '../../navigation/routes';
import { CheckEmailScreen } from './CheckEmailScreen';
import { EmailSignInScreen } from './EmailSignInScreen';
import { SignInLinkScreen } from './SignInLinkScreen';

export type AuthRouteParams = {
  EmailSignIn: undefined;
  CheckEmail: { email: string };
  SignInLink: { token: string };
};

export const signedOutRoutes = (
  <>
    <RootStack.Screen name="EmailSignIn" component={EmailSignInScreen} />
    <RootStack.Screen name="CheckEmail" component={CheckEmailScreen} />
  </>
);

export const signInLinkRoute = (
  <RootStack.Screen
    name="SignInLink"
    component={SignInLinkScreen}
    getId={({ params }) => params.token}
    options={{ animation: 'fade' }}
  />
);
