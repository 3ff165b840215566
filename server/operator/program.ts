import { Command } from 'commander';
import { addAccountCommands } from './accounts';
import { addAuditCommand } from './audit';
import type { OperatorContext } from './context';
import { addLedgerCommands } from './ledger';
import { addOrderCommands } from './orders';
import { addPayoutCommands } from './payouts';
import { addRefundCommands } from './refunds';

export function createOperatorProgram(context: OperatorContext): Command {
  const program = new Command('npm run operator --').description('Administer Cake Market');
  addPayoutCommands(program, context);
  addOrderCommands(program, context);
  addRefundCommands(program, context);
  addAccountCommands(program, context);
  addLedgerCommands(program, context);
  addAuditCommand(program, context);
  return program;
}
