import { type } from 'arktype';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { roles, type EndpointTable } from './core/endpoint';
import { Id, text, typedField } from './core/fields';
import { Language } from './core/i18n';
import { Refusal, type ProblemTable } from './core/refusal';
import { DAY, Instant, MINUTE } from './core/time';
import { countCharacters, normalizeInput, toLatinDigits } from './core/unicode';

export const SESSION_IDLE_LIMIT = 60 * DAY;
export const CODE_LIFETIME = 10 * MINUTE;
export const WRONG_CODES_PER_DAY = 10;
export const passwordLength = { min: 8, max: 128 };

export const accountProblems = {
  email_invalid: [400, 'Enter an e-mail address such as name@example.com.'],
  phone_invalid: [400, 'Enter a 10-digit number, or a foreign one starting with +.'],
  code_unreadable: [400, 'Enter the 6 digits from the e-mail.'],
  code_wrong: [400, 'That code is wrong or has expired.'],
  password_wrong: [400, 'That isn’t your current password.'],
  sign_in_wrong: [401, 'That e-mail and password don’t match.'],
  account_suspended: [403, 'This account is suspended. Please contact support.'],
  email_taken: [409, 'An account with this e-mail already exists.'],
  code_guesses_used: [429, 'Too many wrong codes today. Use your password, or try tomorrow.'],
  mail_unavailable: [503, 'E-mailed codes aren’t available here.'],
} as const satisfies ProblemTable;

export const Email = typedField((typed) => {
  const email = typed.trim().toLowerCase();
  if (!email) return new Refusal('required');
  const isAddress = email.length <= 254 && /^[\w.%+'=-]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/.test(email);
  return isAddress ? email : new Refusal('email_invalid');
});

/** Gives E.164. A number copied from a contact card comes wrapped in invisible direction marks. */
export const Phone = typedField((typed): string | Refusal => {
  const visible = toLatinDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!visible) return new Refusal('required');
  const phone = parsePhoneNumberFromString(visible, 'IN');
  return phone?.isValid() ? phone.number : new Refusal('phone_invalid');
});

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export const PersonName = text({ min: 1, max: 80 });

export const Password = typedField(
  (typed) => normalizeInput(typed, 'NFC') || new Refusal('required'),
);

const NewPassword = typedField((typed) => {
  const length = countCharacters(typed);
  if (length < passwordLength.min) return new Refusal('too_short', passwordLength);
  if (length > passwordLength.max) return new Refusal('too_long', passwordLength);
  return normalizeInput(typed, 'NFC');
});

const Code = typedField((typed) => {
  const digits = toLatinDigits(typed).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : new Refusal('code_unreadable');
});

export const User = type({
  id: Id,
  role: type.enumerated(...roles),
  email: 'string',
  emailConfirmed: 'boolean',
  hasPassword: 'boolean',
  name: 'string | null',
  phone: 'string | null',
  /** Used for mail and push. */
  language: Language,
  /** The next step of profile setup. */
  needs: "'details' | 'bakery' | null",
  createdAt: Instant,
  deletionRequestedAt: Instant.or('null'),
});
export type User = typeof User.infer;

/** Someone else in a chat or an order. A baker goes by her business name, an erased user by none. */
export const Party = type({ id: Id, name: 'string | null' });
export type Party = typeof Party.infer;

export const SignedIn = type({ token: 'string', user: User });
export type SignedIn = typeof SignedIn.infer;

export const accountEndpoints = {
  register: {
    summary: 'Create an account and sign in',
    method: 'POST',
    path: '/auth/register',
    access: 'public',
    input: type({
      email: Email,
      password: NewPassword,
      role: type.enumerated(...roles),
      'language?': Language,
    }),
    output: SignedIn,
  },
  login: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: type({ email: Email, password: Password }),
    output: SignedIn,
  },
  requestCode: {
    summary: 'E-mail a code. The answer is the same whether or not the account exists',
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    input: type({ email: Email }),
  },
  loginWithCode: {
    summary: 'Sign in with an e-mailed code',
    method: 'POST',
    path: '/auth/code/login',
    access: 'public',
    input: type({ email: Email, code: Code }),
    output: SignedIn,
  },
  resetPassword: {
    summary: 'Set a new password with an e-mailed code, ending all other sessions',
    method: 'POST',
    path: '/auth/code/reset',
    access: 'public',
    input: type({ email: Email, code: Code, password: NewPassword }),
    output: SignedIn,
  },
  logout: {
    summary: 'End this session, or all of them',
    method: 'POST',
    path: '/auth/logout',
    access: roles,
    input: type({ everywhere: 'boolean = false' }),
  },
  getMe: { summary: 'The signed-in user', method: 'GET', path: '/me', access: roles, output: User },
  updateMe: {
    summary: 'Change name, phone or language',
    method: 'PATCH',
    path: '/me',
    access: roles,
    input: type({ 'name?': PersonName, 'phone?': Phone, 'language?': Language }),
    output: User,
  },
  confirmEmail: {
    summary: 'Confirm the address with an e-mailed code',
    method: 'POST',
    path: '/me/email/confirmation',
    access: roles,
    input: type({ code: Code }),
    output: User,
  },
  changeEmail: {
    summary: 'Correct the address, which is then unconfirmed',
    method: 'PUT',
    path: '/me/email',
    access: roles,
    input: type({ email: Email, currentPassword: Password }),
    output: User,
  },
  changePassword: {
    summary: 'Change the password, or set one if there is none, ending all other sessions',
    method: 'PUT',
    path: '/me/password',
    access: roles,
    input: type({ 'currentPassword?': Password, password: NewPassword }),
    output: User,
  },
} as const satisfies EndpointTable;
