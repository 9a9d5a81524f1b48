import nodemailer from 'nodemailer';
import { HttpError } from './errors.js';

// Well inside the app's request timeout, so that the user is told the real reason.
const SMTP_TIMEOUT_MS = 15_000;

/** The mail interface is `{ sendMail({ to, subject, text }) }`. Mail is plain text only. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
}

/** Sends `paragraphs` as one mail, and turns a failure into a 503. */
export async function deliverMail(mailer, { to, subject, paragraphs }) {
  try {
    await mailer.sendMail({ to, subject, text: paragraphs.join('\n\n') });
  } catch (cause) {
    const message = 'The e-mail could not be sent. Check the address, or try again shortly.';
    throw new HttpError(503, 'mail_failed', message, { cause });
  }
}
