import { defineWords } from '@cake-market/contract';
import type { Job } from '../../platform/jobs';

// The mails contain no user text, because erasure cannot reach a mailbox.
const t = defineWords('supportMail', {
  'complaint.subject': 'Complaint {{number}} about order {{orderNumber}}',
  'complaint.text': `The customer of order {{orderNumber}} reported a problem ({{category}}). To read it, run:

npm run operator -- complaints show {{number}}`,
  'report.subject': 'Report {{number}} about a {{subjectType}}',
  'report.text': `A user reported a {{subjectType}} ({{reason}}). To read it, run:

npm run operator -- reports show {{number}}`,
});

export const complaintMailJob: Job<{ complaintId: string }> = {
  name: 'mail-complaint',
  maxAttempts: 10,
  async run({ db, providers, settings }, { complaintId }) {
    if (!settings.operatorEmail) return;
    const complaint = await db
      .selectFrom('complaints')
      .innerJoin('orders', 'orders.id', 'complaints.orderId')
      .select(['complaints.number', 'category', 'orders.number as orderNumber'])
      .where('complaints.id', '=', complaintId)
      .executeTakeFirstOrThrow();
    await providers.mailer?.send({
      to: settings.operatorEmail,
      subject: t('complaint.subject', complaint),
      text: t('complaint.text', complaint),
    });
  },
};

export const reportMailJob: Job<{ reportId: string }> = {
  name: 'mail-report',
  maxAttempts: 10,
  async run({ db, providers, settings }, { reportId }) {
    if (!settings.operatorEmail) return;
    const report = await db
      .selectFrom('reports')
      .select(['number', 'subjectType', 'reason'])
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow();
    await providers.mailer?.send({
      to: settings.operatorEmail,
      subject: t('report.subject', report),
      text: t('report.text', report),
    });
  },
};
