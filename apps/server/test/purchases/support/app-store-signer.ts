import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const DER_NULL = new Uint8Array([5, 0]);
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

interface Issuer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export interface AppStoreSigner {
  rootCertificate: Buffer;
  signPayload(payload: object): Promise<string>;
}

async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}

/** Generates a three-certificate chain with the extensions that Apple's library requires. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
