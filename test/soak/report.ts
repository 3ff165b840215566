import type { Environment } from './environment';

const MAX_PRINTED_VIOLATIONS = 5;

export function printStatus(text: string) {
  console.log(`[${process.uptime().toFixed(0).padStart(3)} s] ${text}`);
}

export function printProgress({ records, orderCount }: Environment) {
  printStatus(
    `${records.completedOrderCount}/${orderCount} orders, ${records.requestCount} requests`,
  );
}

export function printTotals({ records, provider }: Environment) {
  const refunds = [...provider.state.refunds.values()];
  const failedRefundCount = refunds.filter((refund) => refund.status === 'failed').length;
  const workload = [
    `${records.orders.length} orders`,
    `${records.messages.length} messages`,
    `${provider.state.payments.size} payments`,
    `${refunds.length - failedRefundCount} refunds`,
    `${records.requestCount} requests`,
  ];
  const faults = [...records.faultCounts].map(([name, count]) => `${count} ${name}`);
  console.log(`Workload: ${workload.join(', ')}`);
  console.log(`Faults: ${faults.join(', ')}, ${failedRefundCount} failed refunds`);
}

export function printResult(name: string, violations: string[]) {
  console.log(
    violations.length ? `FAIL ${name} (violations: ${violations.length})` : `ok   ${name}`,
  );
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.log(`       ${violation}`);
  }
}
