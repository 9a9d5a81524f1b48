import { z } from 'zod';
import { RECORD_TYPES } from './records.js';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const INVITATION_LIFETIME_DAYS = 30;

const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 80;
const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail`;

const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const name = z
  .string('Enter your name')
  .trim()
  .min(1, 'Enter your name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
  .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Use letters, digits and punctuation only');

const passwordText = z
  .string('Enter a password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const password = passwordText.min(1, 'Enter your password');

const newPassword = passwordText.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const code = z
  .string(CODE_MESSAGE)
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

const herdFields = RECORD_TYPES.herds.fields;

/** Each is both a form's validation and a route's body schema. */
export const ACCOUNT_SCHEMAS = {
  emailOnly: z.object({ email }),
  signIn: z.object({ email, password }),
  signUp: z.object({ name, email, password: newPassword, code }),
  passwordReset: z.object({ email, code, newPassword }),
  passwordChange: z.object({ password, newPassword }),
  accountDeletion: z.object({ password }),
  newHerd: z.object({
    name: herdFields.name.schema.trim().min(1, `${herdFields.name.label} is required`),
    defaultBreed: herdFields.defaultBreed.schema.nullish(),
  }),
};
