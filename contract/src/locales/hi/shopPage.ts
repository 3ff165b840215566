export default {
  siteName: 'Cake Market',
  title: 'Cake Market पर {{name}}',
  description: '{{place}} में मनपसंद केक। अपना केक डिज़ाइन करें और कोटेशन माँगें।',
};
