import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const EMAIL_MESSAGE = 'Enter your e-mail address, such as name@example.com';
const CODE_MESSAGE = 'Enter the 6-digit code from the e-mail';

const passwordSchema = z
  .string('Enter a password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

/** The account forms and the server's routes validate against these. */
export const ACCOUNT_SCHEMAS = {
  email: z
    .string(EMAIL_MESSAGE)
    .trim()
    .toLowerCase()
    .max(254, EMAIL_MESSAGE)
    .pipe(z.email(EMAIL_MESSAGE)),
  name: z
    .string('Enter your name')
    .trim()
    .min(1, 'Enter your name')
    .max(80, 'Use at most 80 characters')
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use letters, digits and punctuation only'),
  password: passwordSchema.min(1, 'Enter a password'),
  newPassword: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  code: z
    .string(CODE_MESSAGE)
    .trim()
    .regex(/^\d{6}$/, CODE_MESSAGE),
};
