import type { NotNull } from 'kysely';
import { selectAmountSum } from '../src/features/ledger/entries';
import { getPaymentProvider } from '../src/features/payments/provider';
import type { Reader, Services } from '../src/platform/services';
import type { Capture } from '../src/providers';

async function compareCapture({ db }: Reader, capture: Capture): Promise<string[]> {
  const posted = await db
    .selectFrom('ledgerEntries')
    .select((eb) => [
      eb.neg(selectAmountSum(eb('kind', '=', 'capture'))).as('amountMinor'),
      selectAmountSum(eb('kind', '=', 'gateway_fee')).as('feeMinor'),
    ])
    .where('account', '=', 'gateway')
    .where(
      'sourceId',
      '=',
      db.selectFrom('paymentCaptures').select('id').where('providerRef', '=', capture.ref),
    )
    .executeTakeFirstOrThrow();
  return (['amountMinor', 'feeMinor'] as const)
    .filter((field) => capture[field] !== posted[field])
    .map(
      (field) =>
        `Capture ${capture.ref}: ${field} is ${capture[field]} at the provider and ${posted[field]} in the ledger.`,
    );
}

async function findCaptureDiscrepancies(services: Services, since: Date): Promise<string[]> {
  const attempts = await services.db
    .selectFrom('paymentAttempts')
    .select((eb) => [
      'providerRef',
      eb
        .selectFrom('paymentCaptures')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('attemptId', '=', 'paymentAttempts.id')
        .as('captureCount'),
    ])
    .where('createdAt', '>=', since)
    .where('providerRef', 'is not', null)
    .$narrowType<{ providerRef: NotNull }>()
    .execute();
  const discrepancies: string[] = [];
  for (const { providerRef, captureCount } of attempts) {
    const { captures } = await getPaymentProvider(services).verifyPayment(providerRef);
    if (captures.length !== captureCount) {
      discrepancies.push(
        `Payment ${providerRef}: captureCount is ${captures.length} at the provider and ${captureCount} in the ledger.`,
      );
    }
    for (const capture of captures)
      discrepancies.push(...(await compareCapture(services, capture)));
  }
  return discrepancies;
}

async function findRefundDiscrepancies(services: Services, since: Date): Promise<string[]> {
  const refunds = await services.db
    .selectFrom('refunds')
    .select(['providerRef', 'completedAt'])
    .where('createdAt', '>=', since)
    .where('providerRef', 'is not', null)
    .$narrowType<{ providerRef: NotNull }>()
    .execute();
  const discrepancies: string[] = [];
  for (const { providerRef, completedAt } of refunds) {
    const providerState = await getPaymentProvider(services).verifyRefund(providerRef);
    const ledgerState = completedAt ? 'completed' : 'pending';
    if (providerState !== ledgerState) {
      discrepancies.push(
        `Refund ${providerRef}: state is ${providerState} at the provider and ${ledgerState} in the ledger.`,
      );
    }
  }
  return discrepancies;
}

/** Returns one line for each difference between the ledger and the payment provider. */
export async function findDiscrepancies(services: Services, since: Date): Promise<string[]> {
  return [
    ...(await findCaptureDiscrepancies(services, since)),
    ...(await findRefundDiscrepancies(services, since)),
  ];
}
