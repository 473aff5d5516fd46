import type { VerifyCodeResponse } from '@kids-stem/domain';
import { runTransaction } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { formatProfile } from '../profile/format-profile';
import { findOrCreateProfile } from '../profile/profile-repository';
import type { Mail } from './mailer';
import { consumeRateLimit, refundRateLimit } from './rate-limits';
import { createSession } from './sessions';
import {
  CODE_LIFETIME_MINUTES,
  consumeSignInCode,
  generateSignInCode,
  storeSignInCode,
  type Credentials,
} from './sign-in-codes';

function composeSignInMail({ email, code }: Credentials): Mail {
  return {
    to: email,
    subject: `${code} is your sign-in code`,
    text: [
      `Your sign-in code is ${code}`,
      `Type it into the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** Never reads `profiles`, so neither the response nor its latency reveals an account. */
export async function requestSignInCode(
  dependencies: AppDependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { config, database, mailer, clock } = dependencies;
  await consumeRateLimit(dependencies, 'codeRequestsPerIp', ipAddress);
  await consumeRateLimit(dependencies, 'codeRequestsPerEmail', email);

  const credentials = { email, code: generateSignInCode() };
  try {
    await mailer.sendMail(composeSignInMail(credentials));
  } catch (cause) {
    await refundRateLimit(dependencies, 'codeRequestsPerEmail', email);
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the mail', { cause });
  }
  // Store the code after sending it, so that a failed delivery leaves the previous code valid.
  await storeSignInCode(database, config.signingSecret, credentials, clock.now());
}

export async function verifySignInCode(
  dependencies: AppDependencies,
  credentials: Credentials,
  ipAddress: string,
): Promise<VerifyCodeResponse> {
  const { config, database, clock } = dependencies;
  await consumeRateLimit(dependencies, 'verificationsPerIp', ipAddress);

  const now = clock.now();
  const response = await runTransaction(database, async (transaction) => {
    const isCorrect = await consumeSignInCode(transaction, config.signingSecret, credentials, now);
    // Return instead of throwing, so that the failed attempt is committed.
    if (!isCorrect) return null;
    const profile = await findOrCreateProfile(transaction, credentials.email, now);
    const session = await createSession(transaction, profile.id, now);
    return { ...session, profile: formatProfile(profile, now) };
  });
  if (!response) throw new ApiError('invalid_code', 'code is incorrect, expired or already used');
  return response;
}
