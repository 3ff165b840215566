import { once } from 'node:events';
import { createEnvironment } from './environment';
import { parseOptions } from './options';
import { printStatus } from './report';
import { runSoak } from './runSoak';

const options = parseOptions();
const controller = new AbortController();
const abortRun = (reason: unknown) => controller.abort(reason);
const environment = await createEnvironment(options, abortRun);

// Every way to end the run must reach the cleanup below.
for (const event of ['SIGINT', 'SIGTERM', 'uncaughtException']) process.on(event, abortRun);
const aborted = once(controller.signal, 'abort').then(() => controller.signal.throwIfAborted());

let hasPassed = false;
try {
  const violationCount = await Promise.race([runSoak(environment), aborted]);
  hasPassed = violationCount === 0;
} catch (error) {
  console.error(error);
}

await environment.close().catch(console.error);
printStatus(`Soak ${hasPassed ? 'passed' : 'FAILED'} with seed ${options.seed}`);
// After an abort, clients are still retrying and would keep the process alive.
process.exit(hasPassed ? 0 : 1);
