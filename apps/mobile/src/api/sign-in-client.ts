import { verifyCodeResponseSchema, type VerifyCodeResponse } from '@kids-stem/domain';
import {
  createJsonReader,
  encodeJson,
  readNoContent,
  sendRequest,
  type Transport,
} from './send-request';

export interface SignInCredentials {
  email: string;
  code: string;
}

export function requestSignInCode(transport: Transport, email: string): Promise<void> {
  const url = `${transport.apiUrl}/v1/sign-in/request-code`;
  return sendRequest(transport, { method: 'POST', url, ...encodeJson({ email }) }, readNoContent);
}

export function verifySignInCode(
  transport: Transport,
  credentials: SignInCredentials,
): Promise<VerifyCodeResponse> {
  const url = `${transport.apiUrl}/v1/sign-in/verify-code`;
  return sendRequest(
    transport,
    { method: 'POST', url, ...encodeJson(credentials) },
    createJsonReader(verifyCodeResponseSchema),
  );
}
