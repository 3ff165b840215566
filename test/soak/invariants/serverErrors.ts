import type { Environment } from '../environment';

/** The errors that a cut connection, a provider fault or a loaded machine causes. */
const EXPECTED_ERRORS = [
  /terminating connection due to administrator command/,
  /Connection terminated/,
  /connection error and is not queryable/,
  /ECONNRESET|EPIPE/,
  /timeout exceeded when trying to connect/,
  /Razorpay returned HTTP \d+ for \S+: no description/,
  /aborted due to timeout/,
  /fetch failed/,
];

/** Clients retry on a 5xx status and sweeps repeat, which would hide an intermittent error. */
export async function checkServerErrors({ servers }: Environment) {
  const logEntries = (await servers.listLogLines())
    // SIGKILL can truncate the last line.
    .filter((line) => line.startsWith('{') && line.endsWith('"}'))
    .map((line) => JSON.parse(line));
  return logEntries
    .filter(({ err, msg }) => err || msg.startsWith('Failed task'))
    .map(({ err, msg }) => (err ? `${msg}: ${err.stack}` : msg).split('\n')[0])
    .filter((text) => !EXPECTED_ERRORS.some((pattern) => pattern.test(text)));
}
