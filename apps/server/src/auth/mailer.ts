import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: senderAddress },
  );
}
