import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { requestDeletion } from '../../server/src/features/privacy/deletionRequests';
import { startJobs } from '../../server/src/platform/jobRunners';
import { createPublisher } from '../../server/src/platform/live/publisher';
import { listenAs, marketForFile } from '../support/api';
import { buildQuoteTerms, openQuote, sharedDesign } from '../support/journey';
import { mailsTo } from '../support/mail';
import { newCustomer } from '../support/people';

// The injected faults are logged as errors.
const market = await marketForFile({ settings: { logLevel: 'silent' } });
const { services } = market;
const { pool } = services;

async function rejectInsertsInto(table: string) {
  await pool.query(`
    create function reject_insert() returns trigger language plpgsql
      as $$ begin raise exception 'Injected fault'; end $$;
    create trigger reject_insert before insert on ${table} execute function reject_insert()`);
  onTestFinished(() => pool.query('drop function reject_insert cascade'));
}

describe('jobs', () => {
  /** Inserts the row that a process leaves when it is killed during a job's first attempt. */
  async function insertInterruptedMailJob({ age, maxAttempts }) {
    const customer = await newCustomer(market);
    const { rows } = await pool.query(
      `select id from graphile_worker.add_job('mail-code', $1, run_at := 'infinity', max_attempts := $2)`,
      [{ userId: customer.id }, maxAttempts],
    );
    await pool.query(
      `update graphile_worker._private_jobs
       set attempts = 1, locked_by = $2, locked_at = now() - $3::interval, run_at = now() - $3::interval
       where id = $1`,
      [rows[0].id, randomUUID(), age],
    );
    return { customer, jobId: rows[0].id };
  }

  async function findJob(jobId: number) {
    const { rows } = await pool.query('select * from graphile_worker.jobs where id = $1', [jobId]);
    return rows[0];
  }

  test('a job that a crash interrupted is retried after two minutes', async () => {
    const { customer } = await insertInterruptedMailJob({ age: '121 seconds', maxAttempts: 3 });
    await market.sweep();
    await expect.poll(() => mailsTo(market, customer.email)).toHaveLength(1);
  });

  test('a job that may still be running stays locked', async () => {
    const { jobId } = await insertInterruptedMailJob({ age: '1 minute', maxAttempts: 3 });
    await market.sweep();
    expect(await findJob(jobId)).toMatchObject({ attempts: 1, locked_at: expect.any(Date) });
  });

  test('a job with no attempts left is deleted after a week', async () => {
    const { jobId } = await insertInterruptedMailJob({ age: '8 days', maxAttempts: 1 });
    await market.sweep();
    expect(await findJob(jobId)).toBeUndefined();
  });

  test('a job that finishes during shutdown is not left locked for a retry', async () => {
    let finishJob: () => void;
    const run = () => new Promise<void>((resolve) => (finishJob = resolve));
    const runner = await startJobs(services, [{ name: 'sample', maxAttempts: 3, run }]);
    const { rows } = await pool.query("select id from graphile_worker.add_job('sample')");
    await expect.poll(() => finishJob).toBeDefined();

    const stopped = runner.stop();
    await market.sweep();
    finishJob();
    await stopped;

    await expect.poll(() => findJob(rows[0].id)).toBeUndefined();
  });

  test('start-up fails if the first poll for jobs fails', async () => {
    await rejectInsertsInto('graphile_worker._private_tasks');
    const job = { name: 'sample', maxAttempts: 1, run: async () => {} };
    await expect(startJobs(services, [job])).rejects.toThrow('Injected fault');
  });
});

describe('transactions', () => {
  test('both sides of a deadlock commit', async () => {
    let firstLockCount = 0;
    const acquireLocks = (firstKey: number, secondKey: number) =>
      services.transact(async ({ db }) => {
        await sql`select pg_advisory_xact_lock(${firstKey})`.execute(db);
        firstLockCount++;
        await vi.waitUntil(() => firstLockCount >= 2, 10_000);
        await sql`select pg_advisory_xact_lock(${secondKey})`.execute(db);
        return 'committed';
      });

    const outcomes = await Promise.all([acquireLocks(1, 2), acquireLocks(2, 1)]);

    expect(outcomes).toEqual(['committed', 'committed']);
  });

  test('an idle transaction has a timeout, so a lost host releases its locks', async () => {
    const { rows } = await pool.query('show idle_in_transaction_session_timeout');
    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
  });

  test('a message is not stored without its notification', async () => {
    const { customer, baker, conversationId } = await sharedDesign(market);
    await rejectInsertsInto('notifications');

    const message = { conversationId, id: randomUUID(), type: 'text', body: 'Sample' } as const;
    await expect(baker.sendMessage(message)).rejects.toThrow('server_fault');

    const { items } = await customer.listMessages({ conversationId });
    expect(items.map((item) => item.type)).toEqual(['design']);
  });
});

describe('a retry after the other party stopped taking new business', () => {
  test('of acceptQuote returns the same order', async () => {
    const { customer, baker, quote } = await openQuote(market);
    const { id } = await customer.acceptQuote({ id: quote.id });
    await services.transact((tx) => requestDeletion(tx, baker.id));

    expect(await customer.acceptQuote({ id: quote.id })).toMatchObject({ id });
  });

  test('of sendQuote returns the same quote', async () => {
    const { customer, baker, quote, copy, conversationId } = await openQuote(market);
    await services.transact((tx) => requestDeletion(tx, customer.id));

    const request = { id: quote.id, conversationId, ...buildQuoteTerms(market, copy) };
    expect(await baker.sendQuote(request)).toMatchObject({ id: quote.id });
  });
});

describe('hints', () => {
  test('are published when COMMIT fails, since it may have been applied', async () => {
    const customer = await newCustomer(market);
    const { hints } = await listenAs(market, customer);

    const transaction = services.transact(async (tx) => {
      await sql`create temp table samples (id int unique initially deferred)`.execute(tx.db);
      await sql`insert into samples values (1), (1)`.execute(tx.db);
      tx.hint([customer.id], ['orders']);
    });

    await expect(transaction).rejects.toThrow('duplicate key');
    await expect.poll(() => hints).toContainEqual(['orders']);
  });

  test('are published again when NOTIFY fails', async () => {
    const customer = await newCustomer(market);
    const { hints } = await listenAs(market, customer);
    const query = vi.fn(pool.query.bind(pool)).mockRejectedValueOnce(new Error('Injected fault'));

    createPublisher({ query }, services.log).publish([[customer.id, [['orders']]]]);

    await expect.poll(() => hints).toContainEqual(['orders']);
  });
});
