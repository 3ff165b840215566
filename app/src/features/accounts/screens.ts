import { roles } from '@cake-market/contract';
import type { AppFeature } from '../../platform/routes';
import { AccountScreen } from './AccountScreen';
import { EnterCodeScreen, RequestCodeScreen } from './CodeScreens';
import { EditDetailsScreen, SetUpDetailsScreen } from './DetailsScreens';
import { ChangeEmailScreen, ConfirmEmailScreen } from './EmailScreens';
import { PasswordScreen } from './PasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../platform/routes' {
  interface Routes {
    Welcome: undefined;
    SignUp: undefined;
    SignIn: undefined;
    RequestCode: { purpose: 'sign-in' | 'reset' };
    EnterCode: { purpose: 'sign-in' | 'reset' };
    SetUpDetails: undefined;
    EditDetails: undefined;
    ChangeEmail: undefined;
    ConfirmEmail: undefined;
    Password: undefined;
  }
}

export const accounts: AppFeature = {
  screens: {
    Welcome: { path: 'welcome', audience: ['visitor'], component: WelcomeScreen },
    SignUp: { path: 'sign-up', audience: ['visitor'], component: SignUpScreen },
    SignIn: { path: 'sign-in', audience: ['visitor'], component: SignInScreen },
    RequestCode: { path: 'code/:purpose', audience: ['visitor'], component: RequestCodeScreen },
    EnterCode: { path: 'code/:purpose/enter', audience: ['visitor'], component: EnterCodeScreen },
    SetUpDetails: { path: 'setup', audience: ['needs_details'], component: SetUpDetailsScreen },
    EditDetails: { path: 'account/details', audience: roles, component: EditDetailsScreen },
    ChangeEmail: { path: 'account/email', audience: roles, component: ChangeEmailScreen },
    ConfirmEmail: { path: 'account/email/confirm', audience: roles, component: ConfirmEmailScreen },
    Password: { path: 'account/password', audience: roles, component: PasswordScreen },
  },
  tabs: { Account: { component: AccountScreen } },
};
