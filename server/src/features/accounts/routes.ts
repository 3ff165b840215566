import { accountEndpoints, type SignedIn } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { getClientAddress } from '../../platform/http/rateLimits';
import { implement, type Call, type Served } from '../../platform/http/route';
import { dropSessionInBrowser, keepSessionInBrowser } from '../../platform/http/viewer';
import { confirmEmail, loginWithCode, mailCode, requestCode, resetPassword } from './codes';
import { changeEmail } from './emailChange';
import { changePassword, login, register } from './passwords';
import { endAllSessions, endSession, forgetIdleSessions } from './sessions';
import { presentUser, readAccount, updateAccount } from './users';

function welcome({ reply, services }: Call, signedIn: Served<SignedIn>): Served<SignedIn> {
  keepSessionInBrowser(reply, services.settings, signedIn.token);
  return signedIn;
}

export const accounts: Feature = {
  routes: implement(accountEndpoints, {
    register: async (call) => welcome(call, await register(call.services, call.input)),
    login: async (call) =>
      welcome(call, await login(call.services, call.input, getClientAddress(call.request))),
    requestCode: ({ services, input }) => requestCode(services, input.email),
    loginWithCode: async (call) => welcome(call, await loginWithCode(call.services, call.input)),
    resetPassword: async (call) => welcome(call, await resetPassword(call.services, call.input)),
    async logout({ services, viewer, input, reply }) {
      await services.transact((tx) =>
        input.everywhere ? endAllSessions(tx, viewer.id) : endSession(tx, viewer),
      );
      dropSessionInBrowser(reply);
    },
    getMe: ({ services, viewer }) => readAccount(services, viewer.id).then(presentUser),
    updateMe: ({ services, viewer, input }) =>
      services.transact((tx) => updateAccount(tx, viewer.id, input)).then(presentUser),
    confirmEmail: ({ services, viewer, input }) =>
      confirmEmail(services, viewer.id, input.code).then(presentUser),
    changeEmail: ({ services, viewer, input }) =>
      changeEmail(services, viewer.id, input).then(presentUser),
    changePassword: ({ services, viewer, input }) =>
      changePassword(services, viewer, input).then(presentUser),
  }),
  jobs: [mailCode],
  sweeps: [forgetIdleSessions],
};
