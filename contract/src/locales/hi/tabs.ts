export default {
  Design: 'डिज़ाइन',
  Bakers: 'बेकर',
  Chats: 'चैट',
  Orders: 'ऑर्डर',
  Inbox: 'इनबॉक्स',
  Board: 'ऑर्डर',
  Profile: 'प्रोफ़ाइल',
  Jobs: 'डिलीवरी',
  History: 'हिस्ट्री',
  Account: 'अकाउंट',
  withUnread: '{{label}}, {{count}} पढ़ना बाकी',
};
