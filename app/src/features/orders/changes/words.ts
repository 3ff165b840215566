import { defineWords } from '@cake-market/contract';

export const t = defineWords('orderChanges', {
  propose: 'Ask for a change',
  'propose.delivery': 'Message, time, address or recipient',
  'propose.collection': 'Message or time',

  'field.message': 'Message on the cake',
  'field.deliveryAt': 'Date and time',
  'field.address': 'Address',
  'field.recipient': 'Recipient',
  'value.noMessage': 'No message',
  'value.old': 'Before',
  'value.new': 'After',
  'value.replaced': 'Instead of {{value}}',

  'form.intro':
    'Choose what should change. {{name}} has to accept it, and the price stays the same.',
  'form.message': 'New message',
  'form.messageHint': 'It is written exactly as typed. Leave it empty for no message.',
  'form.deliveryAt': 'New date and time',
  'form.recipientName': 'Recipient’s name',
  'form.recipientPhone': 'Recipient’s phone',
  'form.submit': 'Send the request',
  'form.submitted': 'Sent. We’ll tell you when {{name}} answers.',

  'open.tag': 'A change needs your answer',
  'open.received': '{{name}} asks for a change',
  'open.receivedDetail': 'The price stays the same.',
  'open.sent': 'Waiting for {{name}} to answer',
  'open.sentDetail': 'The order stays as it is until your change is accepted.',
  'open.accept': 'Accept',
  'open.decline': 'Decline',
  'open.withdraw': 'Withdraw the request',
  'open.accepted': 'The order is updated.',
  'distance.new': 'Distance from you: {{distance}}',
  'distance.old': 'Before: {{distance}}.',
  'distance.outOfRange':
    'Before: {{distance}}. The new address is outside your {{radius}} km range.',
  'distance.pinMoved': 'Map pin moved: {{distance}}',

  'timeline.open': 'Change requested',
  'timeline.accepted': 'Order changed',
  'timeline.declined': 'Change declined',
  'timeline.withdrawn': 'Change withdrawn',
  'timeline.expired': 'Change not answered in time',
});
