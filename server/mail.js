import nodemailer from 'nodemailer';

/** The mail interface is `{ sendMail({ to, subject, text }) }`. Mail is plain text only. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(smtpUrl, { from: mailFrom });
}
