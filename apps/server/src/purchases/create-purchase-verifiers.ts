import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { androidpublisher } from '@googleapis/androidpublisher';
import { JWT, OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import type { Clock } from '../clock';
import { parseEnvironment } from '../environment';
import { createAppStoreVerifier } from './app-store/app-store-verifier';
import { createPlayStoreVerifier } from './play-store/play-store-verifier';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchase-verifier';

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PLAY_REQUEST_TIMEOUT_MS = 10_000;

/** Returns a schema that takes a file path and outputs the parsed contents. */
function createFileSchema<Contents>(
  description: string,
  parseContents: (contents: Buffer) => Contents,
): z.ZodType<Contents, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContents(readFileSync(path));
    } catch {
      // The message omits the value, which may be a key that was pasted in place of its path.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const certificateFileSchema = createFileSchema(
  'DER or PEM certificate',
  (contents) => new X509Certificate(contents).raw,
);

const serviceAccountKeySchema = z.object({ client_email: z.email(), private_key: z.string() });

const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_APPLE_ID: z.string().regex(/^\d+$/, 'must be a number').transform(Number),
  APP_STORE_ROOT_CERTIFICATE_FILES: z
    .string()
    .transform((paths) => paths.split(',').map((path) => path.trim()))
    .pipe(z.array(certificateFileSchema)),
});

const playStoreEnvironmentSchema = z.object({
  PLAY_STORE_PACKAGE_NAME: z.string(),
  PLAY_STORE_KEY_FILE: createFileSchema('service account JSON key', (contents) =>
    serviceAccountKeySchema.parse(JSON.parse(contents.toString())),
  ),
  PLAY_STORE_PUSH_AUDIENCE: z.string(),
  PLAY_STORE_PUSH_SERVICE_ACCOUNT: z.email(),
});

function configureAppStore(variables: NodeJS.ProcessEnv): PurchaseVerifier {
  const environment = parseEnvironment(appStoreEnvironmentSchema, variables);
  return createAppStoreVerifier({
    bundleId: environment.APP_STORE_BUNDLE_ID,
    appAppleId: environment.APP_STORE_APP_APPLE_ID,
    rootCertificates: environment.APP_STORE_ROOT_CERTIFICATE_FILES,
    enableOnlineChecks: true,
  });
}

function configurePlayStore(variables: NodeJS.ProcessEnv, clock: Clock): PurchaseVerifier {
  const environment = parseEnvironment(playStoreEnvironmentSchema, variables);
  const { client_email: email, private_key: key } = environment.PLAY_STORE_KEY_FILE;
  const transporterOptions = { timeout: PLAY_REQUEST_TIMEOUT_MS };
  const auth = new JWT({ email, key, scopes: PLAY_SCOPE, transporterOptions });
  return createPlayStoreVerifier({
    publisher: androidpublisher({ version: 'v3', auth }),
    packageName: environment.PLAY_STORE_PACKAGE_NAME,
    pushAuthentication: {
      idTokenClient: new OAuth2Client({ transporterOptions }),
      audience: environment.PLAY_STORE_PUSH_AUDIENCE,
      serviceAccountEmail: environment.PLAY_STORE_PUSH_SERVICE_ACCOUNT,
    },
    clock,
  });
}

/**
 * Creates a verifier for each store that has a variable set. Throws a StartupError when a store's
 * variables are incomplete or invalid.
 */
export function createPurchaseVerifiers(
  variables: NodeJS.ProcessEnv,
  clock: Clock,
): PurchaseVerifiers {
  const hasAnyVariable = (schema: z.ZodObject): boolean =>
    Object.keys(schema.shape).some((name) => variables[name]?.trim());

  const verifiers: PurchaseVerifiers = {};
  if (hasAnyVariable(appStoreEnvironmentSchema)) {
    verifiers.app_store = configureAppStore(variables);
  }
  if (hasAnyVariable(playStoreEnvironmentSchema)) {
    verifiers.play_store = configurePlayStore(variables, clock);
  }
  return verifiers;
}
