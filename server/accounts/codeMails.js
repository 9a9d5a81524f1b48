import { CODE_LIFETIME_MINUTES } from '../../src/herd/accounts.js';
import { deliverMail } from '../mail.js';
import { issueCode } from './mailCodes.js';
import { findUserByEmail } from './users.js';

const UNREQUESTED_NOTE = 'If you did not ask for this, you can ignore it. Nothing has changed.';

const PURPOSES = {
  signUp: {
    requiresAccount: false,
    goal: 'finish creating your account',
    refusalSubject: 'You already have a Calfside account',
    refusalText:
      'This address already has a Calfside account, so you need no code. Sign in with your password, or tap “Forgot password?” in the app.',
  },
  passwordReset: {
    requiresAccount: true,
    goal: 'choose a new password',
    refusalSubject: 'This address has no Calfside account',
    refusalText:
      'Someone asked to reset a Calfside password, but this address has no account. Try another address of yours, or tap “Create account” in the app.',
  },
};

async function composeMail(services, { email, purpose }) {
  const { requiresAccount, goal, refusalSubject, refusalText } = PURPOSES[purpose];
  const hasAccount = Boolean(await findUserByEmail(services.pool, email));
  if (hasAccount !== requiresAccount) return { subject: refusalSubject, text: refusalText };
  const code = await issueCode(services, { email, purpose });
  return {
    subject: 'Your Calfside code',
    text: `Your Calfside code is ${code}.\n\nEnter it in the app to ${goal}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
  };
}

/** Always sends a mail, so that only the mailbox's owner learns whether it has an account. */
export async function sendCodeMail(services, { email, purpose, ip }) {
  await services.rateLimits.countAttempt({ codeMailsByIp: ip, codeMailsByEmail: email });
  const { subject, text } = await composeMail(services, { email, purpose });
  await deliverMail(services.mailer, { to: email, subject, paragraphs: [text, UNREQUESTED_NOTE] });
}
