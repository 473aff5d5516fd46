import type { Mail, Mailer } from '../../src/auth/mailer';

export interface SignInMail {
  email: string;
  code: string;
}

/** Records the sign-in code of each mail. */
export class FakeMailer implements Mailer {
  readonly signInMails: SignInMail[] = [];

  async sendMail({ to, text }: Pick<Mail, 'to' | 'text'>): Promise<SignInMail> {
    const code = /code is (\d{6})/.exec(text)?.[1];
    if (!code) throw new Error(`text must contain a 6-digit code, received ${text}`);
    const signInMail = { email: to, code };
    this.signInMails.push(signInMail);
    return signInMail;
  }

  /** Returns the latest mail to `email`, or to any address when `email` is omitted. */
  findLatestMail(email?: string): SignInMail | undefined {
    return this.signInMails.findLast((mail) => email === undefined || mail.email === email);
  }
}
