import { sumBy } from 'es-toolkit';
import { getLedgerBalances } from '../../support/payments';
import { COMMISSION_PERCENT, type Environment } from '../environment';
import type { OrderRecord } from '../records';
import { compareValues } from './compare';

function getProviderTotals({ provider }: Environment, { paymentIds }: OrderRecord) {
  const payments = paymentIds.map((id) => provider.state.payments.get(id));
  const refunds = [...provider.state.refunds.values()].filter(
    (refund) => refund.status === 'processed' && paymentIds.includes(refund.payment_id),
  );
  return {
    retainedMinor: sumBy(payments, ({ amount }) => amount) - sumBy(refunds, ({ amount }) => amount),
    feeMinor: sumBy(payments, ({ fee }) => fee),
  };
}

/** Computed without the server's code. Omits accounts whose balance is 0. */
function getExpectedBalances(record: OrderRecord, retainedMinor: number, feeMinor: number) {
  const fullCommissionMinor = Math.round((record.priceMinor * COMMISSION_PERCENT) / 100);
  const commissionMinor = Math.floor((fullCommissionMinor * retainedMinor) / record.totalMinor);
  const balances = {
    gateway: feeMinor - retainedMinor,
    baker: retainedMinor - commissionMinor,
    commission: commissionMinor,
    gateway_fees: -feeMinor,
  };
  return Object.fromEntries(Object.entries(balances).filter(([, balance]) => balance !== 0));
}

async function checkOrderMoney(environment: Environment, record: OrderRecord) {
  const { retainedMinor, feeMinor } = getProviderTotals(environment, record);
  const isDelivered = record.acknowledgedStatuses.includes('delivered');
  const owedMinor = isDelivered ? record.totalMinor - record.refundedMinor : 0;
  return [
    ...compareValues(
      `Paise retained by the provider for order ${record.id}`,
      retainedMinor,
      owedMinor,
    ),
    ...compareValues(
      `Ledger balances of order ${record.id}`,
      await getLedgerBalances({ services: environment }, { order: record }),
      getExpectedBalances(record, retainedMinor, feeMinor),
    ),
  ];
}

/** A customer pays for a delivered order less its refunds, and for nothing else. */
export async function checkMoney(environment: Environment) {
  const violations = [...environment.provider.state.links.values()]
    .filter((link) => link.status === 'created')
    .map((link) => `Link ${link.id} (${link.description}) still accepts a payment`);
  for (const record of environment.records.orders) {
    violations.push(...(await checkOrderMoney(environment, record)));
  }
  return violations;
}
