import { defineWords } from '@cake-market/contract';

export const t = defineWords('privacy', {
  title: 'Your data',
  'export.title': 'Take a copy',
  'export.body':
    'One file with your profile, designs, chats and orders. The links to your photos in it work for a day.',
  'export.button': 'Download my data',
  'delete.title': 'Leave Cake Market',
  'erased.title': 'What goes',
  'erased.body':
    'Your profile, designs, photos, messages and review text, and every name, phone number, address and cake message of yours in orders.',
  'kept.title': 'What stays',
  'kept.body': 'The amounts, dates and star ratings of orders. Others see you as “Deleted user”.',
  'timing.title': 'When',
  'timing.body':
    'After {{graceDays}} days, and you can undo it until then. Meanwhile open orders go on, but you can’t start anything new. We wait for open orders and complaints, and up to {{settlementDays}} more days for money owed.',
  'delete.button': 'Delete my data',
  'confirm.title': 'Delete your data?',
  'confirm.body': 'We will erase it on {{date}}. After that, nobody can bring it back.',
  'confirm.button': 'Delete on {{date}}',
  'pending.title': 'Your data will be deleted',
  'pending.body':
    'We erase it on {{date}}, or later if an order, a complaint or a payment is still open.',
  'pending.undo': 'Keep my account',
});
