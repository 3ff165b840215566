import { defineWords } from '@cake-market/contract';

export const t = defineWords('savedReplies', {
  title: 'Saved replies',
  count: '{{replyCount}} of {{max}}',
  manage: 'Add or edit replies',
  add: 'Add a reply',
  edit: 'Edit reply',
  'empty.title': 'No saved replies yet',
  'empty.body': 'Save the answers you type again and again, then add one to any chat in two taps.',
  'form.body': 'Reply',
  'form.placeholder': 'Thank you! Which date do you need the cake for?',
  'form.submit': 'Save reply',
  delete: 'Delete reply',
  'delete.title': 'Delete this reply?',
  'delete.body': 'Messages you have already sent stay in their chats.',
});
