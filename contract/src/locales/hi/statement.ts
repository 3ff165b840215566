export default {
  date: 'तारीख',
  order: 'ऑर्डर',
  description: 'विवरण',
  credit: 'क्रेडिट (₹)',
  debit: 'डेबिट (₹)',
  capture: '{{name}} से पेमेंट',
  commission: 'कमीशन',
  commission_reversal: 'कमीशन लौटाया गया',
  refund: '{{name}} को रिफ़ंड',
  chargeback: '{{name}} के बैंक का चार्जबैक',
  payout: 'पेआउट, बैंक रेफ़रेंस {{reference}}',
};
