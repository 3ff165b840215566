export default {
  pushTitle: 'Cake Market',
  emailText:
    '{{text}}\n\nइसे Cake Market में खोलें:\n{{url}}\n\nचुनें कि आपको कौन-से नोटिफ़िकेशन मिलें:\n{{settingsUrl}}',
};
