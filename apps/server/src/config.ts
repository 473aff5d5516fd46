import type { FastifyServerOptions, LogLevel } from 'fastify';

/** Each value is a number of requests per hour. */
export interface SignInLimits {
  codeRequestsPerEmail: number;
  codeRequestsPerIp: number;
  verificationsPerIp: number;
}

export interface AppConfig {
  /** The base of signed URLs, without a trailing slash. */
  publicUrl: string;
  signingSecret: string;
  trustProxy: FastifyServerOptions['trustProxy'];
  recognizerTimeoutMs: number;
  signInLimits: SignInLimits;
  logLevel: LogLevel;
  /** The default is standard output. */
  logStream?: { write(line: string): void };
}

export const DEFAULT_CONFIG: Omit<AppConfig, 'publicUrl' | 'signingSecret'> = {
  trustProxy: false,
  recognizerTimeoutMs: 30_000,
  signInLimits: { codeRequestsPerEmail: 5, codeRequestsPerIp: 60, verificationsPerIp: 300 },
  logLevel: 'info',
};
