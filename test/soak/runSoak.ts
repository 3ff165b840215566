import { SECOND } from '@cake-market/contract';
import { waitUntil } from '../../dev/waitUntil';
import type { SoakClient } from './client';
import type { Environment } from './environment';
import { injectInfrastructureFaults } from './faults/infrastructure';
import { startProviderFaults } from './faults/provider';
import { startWebhookRelay } from './faults/webhooks';
import { invariants } from './invariants';
import { printProgress, printResult, printStatus, printTotals } from './report';
import { createBatches, runBatches, type Batch } from './scenario/batches';
import { serverNames } from './serverPool';
import { settlePayments } from './settlement';
import { startAdvancingTimers } from './time';
import { createUsers } from './users';

const PROGRESS_INTERVAL = 5 * SECOND;

async function runWithFaults(environment: Environment, clients: SoakClient[], batches: Batch[]) {
  const progressTimer = setInterval(() => printProgress(environment), PROGRESS_INTERVAL);
  environment.areFaultsEnabled = true;
  const injection = injectInfrastructureFaults(environment, clients);
  await runBatches(batches);
  environment.areFaultsEnabled = false;
  await injection;
  clearInterval(progressTimer);
}

/**
 * The app's periodic refetch, which recovers a hint lost in a crash. It runs only once, so every
 * later change must reach the clients by hint.
 */
async function refreshClients(clients: SoakClient[]) {
  for (const client of clients) client.refetchAll();
  await waitUntil('every client is idle', () => clients.every((client) => client.isIdle()));
}

async function checkInvariants(environment: Environment, clients: SoakClient[]) {
  let violationCount = 0;
  for (const [name, checkInvariant] of Object.entries(invariants)) {
    const violations = await checkInvariant(environment, clients);
    printResult(name, violations);
    violationCount += violations.length;
  }
  return violationCount;
}

/** Returns the number of violations. Throws on an unexpected refusal or a stall. */
export async function runSoak(environment: Environment) {
  printStatus(`Starting ${serverNames.length} servers and registering users`);
  await Promise.all(serverNames.map(environment.servers.startServer));
  const users = await createUsers(environment);
  const batches = createBatches(environment, users);
  const stopAdvancingTimers = startAdvancingTimers(environment);
  const stopProviderFaults = startProviderFaults(environment);
  const stopWebhookRelay = await startWebhookRelay(environment);

  printStatus(`Running ${environment.orderCount} orders with faults, seed ${environment.seed}`);
  await runWithFaults(environment, users.clients, batches.withFaults);

  printStatus('Running the final orders without faults, and settling payments');
  await refreshClients(users.clients);
  await runBatches(batches.withoutFaults);
  // After a stall, the invariants identify the orders that caused it.
  const settlementErrors: string[] = [];
  await settlePayments(environment).catch((error) => settlementErrors.push(error.message));
  await Promise.all([stopAdvancingTimers(), stopProviderFaults()]);
  await stopWebhookRelay();

  printStatus('Checking invariants');
  printTotals(environment);
  printResult('Payments and refunds settle', settlementErrors);
  const violationCount = await checkInvariants(environment, users.clients);
  for (const client of users.clients) client.socket.close();
  return settlementErrors.length + violationCount;
}
