import { defineWords } from '@cake-market/contract';
import { defineOperatorMailJob } from '../../platform/operatorMail';

const t = defineWords('supportMail', {
  'complaint.subject': 'Complaint {{number}} about order {{orderNumber}}',
  'complaint.text': `The customer of order {{orderNumber}} reported a problem ({{category}}). To read it, run:

npm run operator -- complaints show {{number}}`,
  'report.subject': 'Report {{number}} about a {{subjectType}}',
  'report.text': `A user reported a {{subjectType}} ({{reason}}). To read it, run:

npm run operator -- reports show {{number}}`,
});

export const complaintMailJob = defineOperatorMailJob<{ complaintId: string }>(
  'mail-complaint',
  async ({ db }, { complaintId }) => {
    const complaint = await db
      .selectFrom('complaints')
      .innerJoin('orders', 'orders.id', 'complaints.orderId')
      .select(['complaints.number', 'category', 'orders.number as orderNumber'])
      .where('complaints.id', '=', complaintId)
      .executeTakeFirstOrThrow();
    return { subject: t('complaint.subject', complaint), text: t('complaint.text', complaint) };
  },
);

export const reportMailJob = defineOperatorMailJob<{ reportId: string }>(
  'mail-report',
  async ({ db }, { reportId }) => {
    const report = await db
      .selectFrom('reports')
      .select(['number', 'subjectType', 'reason'])
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow();
    return { subject: t('report.subject', report), text: t('report.text', report) };
  },
);
