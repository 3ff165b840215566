export default {
  title: 'बेकर',
  'unknown.title': 'यह दुकान नहीं मिली',
  'unknown.body': 'शायद लिंक गलत है, या दुकान बंद हो गई है। बेकर से लिंक दोबारा माँगें।',
  'unknown.home': 'Cake Market पर जाएँ',
  'link.title': 'आपकी दुकान का लिंक',
  'link.help':
    'इसे Instagram बायो में लगाएँ, WhatsApp पर भेजें, या डिब्बों पर कोड छपवाएँ। इसे कोई भी बिना अकाउंट के खोल सकता है।',
  'link.stable': 'बेकरी का नाम बदलने पर भी लिंक और कोड वही रहेंगे।',
  'link.qrCode': 'आपकी दुकान के लिंक का QR कोड',
  'link.copy': 'लिंक कॉपी करें',
  'link.copied': 'लिंक कॉपी हो गया',
  'link.share': 'शेयर करें',
  'link.message': 'मेरे केक देखें और अपना केक ऑर्डर करें: {{url}}',
  'link.saveQr': 'QR कोड सेव करें',
};
