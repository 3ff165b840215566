import { Option, type Command } from 'commander';
import {
  dismissReport,
  hideReportedContent,
  listReportImageIds,
  profileParts,
  type ProfilePart,
  type ReportRow,
} from '../src/features/support/moderation';
import type { Tx } from '../src/platform/services';
import { parsePositiveInteger } from './arguments';
import { recordAction } from './audit';
import { CommandError, type OperatorContext } from './context';
import { printChatRecord, printImageUrls, printUser } from './records';
import { formatAge, quoteUserText } from './terminal';

function lockReport({ db }: Tx, number: number): Promise<ReportRow> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('number', '=', number)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new CommandError(`No report has the number ${number}.`));
}

async function printOpenReports({ services, output }: OperatorContext): Promise<void> {
  await recordAction(services, 'reports list');
  const reports = await services.db
    .selectFrom('reports')
    .select(['number', 'subjectType as subject', 'reason', 'createdAt'])
    .where('status', '=', 'open')
    .orderBy('createdAt')
    .execute();
  const now = services.clock.now();
  output.table(
    reports.map(({ createdAt, ...row }) => ({ ...row, age: formatAge(createdAt, now) })),
  );
}

async function printReport(context: OperatorContext, number: number): Promise<void> {
  const { services, output } = context;
  const report = await services.transact((tx) => lockReport(tx, number));
  await recordAction(services, 'reports show', report);

  output.log(`Report ${number}: ${report.subjectType}, ${report.reason}, ${report.status}`);
  await printUser(context, 'Reporter', report.reporterId);
  output.log(`Note: ${quoteUserText(report.note)}`);
  await printUser(context, 'Author', report.authorId);
  output.log(`Content: ${quoteUserText(report.contentText)}`);
  printImageUrls(context, await listReportImageIds(services, report.id));
  if (report.conversationId) await printChatRecord(context, report.conversationId);
}

async function dismissReportByNumber(
  { services, output }: OperatorContext,
  number: number,
): Promise<void> {
  await services.transact(async (tx) => {
    const { id, status } = await lockReport(tx, number);
    if (status !== 'open') throw new CommandError(`Report ${number} is already ${status}.`);
    await dismissReport(tx, id);
    await recordAction(tx, 'reports dismiss', { id });
  });
  output.log(`Report ${number} is dismissed.`);
}

/** Also accepts a closed report, to reverse a dismissal or to hide another part of a profile. */
async function hideContentByNumber(
  { services, output }: OperatorContext,
  number: number,
  parts?: ProfilePart[],
): Promise<void> {
  await services.transact(async (tx) => {
    const report = await lockReport(tx, number);
    await hideReportedContent(tx, report, parts);
    await recordAction(tx, 'reports hide', report);
  });
  output.log(`The content of report ${number} is hidden.`);
}

export function addReportCommands(program: Command, context: OperatorContext): void {
  const reports = program.command('reports').description('moderate reported content');
  reports
    .command('list')
    .description('list open reports, oldest first')
    .action(() => printOpenReports(context));
  reports
    .command('show')
    .description('show a report with the reported content and the chat record')
    .argument('<number>', 'report number', parsePositiveInteger)
    .action((number: number) => printReport(context, number));
  reports
    .command('dismiss')
    .description('close a report and keep the content')
    .argument('<number>', 'report number', parsePositiveInteger)
    .action((number: number) => dismissReportByNumber(context, number));
  reports
    .command('hide')
    .description('permanently hide the reported content from users')
    .argument('<number>', 'report number', parsePositiveInteger)
    .addOption(new Option('--only <parts...>', 'parts of a baker’s profile').choices(profileParts))
    .action((number: number, { only }: { only?: ProfilePart[] }) =>
      hideContentByNumber(context, number, only),
    );
}
