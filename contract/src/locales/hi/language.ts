export default {
  title: 'भाषा',
  device: 'डिवाइस की भाषा',
  loadFailed: 'यह भाषा लोड नहीं हुई। इंटरनेट जाँचकर फिर कोशिश करें।',
};
