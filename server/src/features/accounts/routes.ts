import { accountEndpoints, type SignedIn } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { getClientAddress } from '../../platform/http/rateLimits';
import { implement, type Call, type Served } from '../../platform/http/route';
import { clearSessionCookie, setSessionCookie } from '../../platform/http/sessionCookie';
import { confirmEmail, loginWithCode, mailCode, requestCode, resetPassword } from './codes';
import { changeEmail } from './emailChange';
import { changePassword, login, register } from './passwords';
import { endAllSessions, endSession, deleteIdleSessions } from './sessions';
import { toUser, readAccount, updateAccount } from './users';

function completeSignIn({ reply, services }: Call, signedIn: Served<SignedIn>): Served<SignedIn> {
  setSessionCookie(reply, services.settings, signedIn.token);
  return signedIn;
}

export const accounts: Feature = {
  routes: implement(accountEndpoints, {
    register: async (call) => completeSignIn(call, await register(call.services, call.input)),
    login: async (call) =>
      completeSignIn(call, await login(call.services, call.input, getClientAddress(call.request))),
    requestCode: ({ services, input }) => requestCode(services, input.email),
    loginWithCode: async (call) =>
      completeSignIn(call, await loginWithCode(call.services, call.input)),
    resetPassword: async (call) =>
      completeSignIn(call, await resetPassword(call.services, call.input)),
    async logout({ services, viewer, input, reply }) {
      await services.transact((tx) =>
        input.everywhere ? endAllSessions(tx, viewer.id) : endSession(tx, viewer),
      );
      clearSessionCookie(reply);
    },
    getMe: ({ services, viewer }) => readAccount(services, viewer.id).then(toUser),
    updateMe: ({ services, viewer, input }) =>
      services.transact((tx) => updateAccount(tx, viewer.id, input)).then(toUser),
    confirmEmail: ({ services, viewer, input }) =>
      confirmEmail(services, viewer.id, input.code).then(toUser),
    changeEmail: ({ services, viewer, input }) =>
      changeEmail(services, viewer.id, input).then(toUser),
    changePassword: ({ services, viewer, input }) =>
      changePassword(services, viewer, input).then(toUser),
  }),
  jobs: [mailCode],
  sweeps: [deleteIdleSessions],
};
