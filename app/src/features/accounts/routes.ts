import { roles } from '@cake-market/contract';
import type { RouteTable } from '../../platform/routes';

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

export const accountRoutes: RouteTable = {
  Welcome: { path: 'welcome', audience: ['visitor'] },
  SignUp: { path: 'sign-up', audience: ['visitor'] },
  SignIn: { path: 'sign-in', audience: ['visitor'] },
  RequestCode: { path: 'code/:purpose', audience: ['visitor'] },
  EnterCode: { path: 'code/:purpose/enter', audience: ['visitor'] },
  SetUpDetails: { path: 'setup', audience: ['needs_details'] },
  EditDetails: { path: 'account/details', audience: roles },
  ChangeEmail: { path: 'account/email', audience: roles },
  ConfirmEmail: { path: 'account/email/confirm', audience: roles },
  Password: { path: 'account/password', audience: roles },
};
