import type { Services } from '../src/platform/services';

export interface OperatorContext {
  services: Services;
  output: Pick<Console, 'log' | 'table'>;
}

/** An expected failure. It is printed without a stack trace, and the exit code is 1. */
export class CommandError extends Error {}
