import { Command } from 'commander';
import { addAccountCommands } from './accounts';
import { addAuditCommand } from './audit';
import { addComplaintCommands } from './complaints';
import type { OperatorContext } from './context';
import { addLedgerCommands } from './ledger';
import { addOrderCommands } from './orders';
import { addPayoutCommands } from './payouts';
import { addRefundCommands } from './refunds';
import { addReportCommands } from './reports';

export function createOperatorProgram(context: OperatorContext): Command {
  const program = new Command('npm run operator --').description('Administer Cake Market');
  addPayoutCommands(program, context);
  addOrderCommands(program, context);
  addRefundCommands(program, context);
  addComplaintCommands(program, context);
  addReportCommands(program, context);
  addAccountCommands(program, context);
  addLedgerCommands(program, context);
  addAuditCommand(program, context);
  return program;
}
