import { defineWords } from '@cake-market/contract';

export const t = defineWords('alerts', {
  pushTitle: 'Cake Market',
  emailText:
    '{{text}}\n\nOpen it in Cake Market:\n{{url}}\n\nChoose what we tell you about:\n{{settingsUrl}}',
});
