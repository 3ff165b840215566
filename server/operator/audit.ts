import { userInfo } from 'node:os';
import { formatMoment, formatRupees } from '@cake-market/contract';
import type { Command } from 'commander';
import type { Reader } from '../src/platform/services';
import { parsePositiveInteger } from './arguments';
import type { OperatorContext } from './context';

/** Call this in the command's transaction, so that no change can commit without its record. */
export async function recordAction(
  { db, clock }: Reader,
  command: string,
  subject?: { id: string; amountMinor?: number },
): Promise<void> {
  await db
    .insertInto('operatorActions')
    .values({
      command,
      systemUserName: userInfo().username,
      subjectId: subject?.id,
      amountMinor: subject?.amountMinor,
      createdAt: clock.now(),
    })
    .execute();
}

async function printActions(
  { services, output }: OperatorContext,
  rowCount: number,
): Promise<void> {
  const actions = await services.db
    .selectFrom('operatorActions')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
  output.table(
    actions.map(({ createdAt, systemUserName, command, subjectId, amountMinor }) => ({
      time: formatMoment(createdAt),
      user: systemUserName,
      command,
      subjectId,
      amount: amountMinor && formatRupees(amountMinor),
    })),
  );
}

export function addAuditCommand(program: Command, context: OperatorContext): void {
  program
    .command('audit')
    .description('list recorded operator actions, newest first')
    .argument('[count]', 'number of rows', parsePositiveInteger, 50)
    .action((rowCount: number) => printActions(context, rowCount));
}
