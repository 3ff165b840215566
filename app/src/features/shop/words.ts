import { defineWords } from '@cake-market/contract';

export const t = defineWords('shop', {
  title: 'Baker',
  'unknown.title': 'We couldn’t find this shop',
  'unknown.body':
    'The link may be mistyped, or the shop may have closed. Ask the baker to send it again.',
  'unknown.home': 'Go to Cake Market',
  'link.title': 'Your shop link',
  'link.help':
    'Put it in your Instagram bio, send it on WhatsApp, or print the code on your boxes. Anyone can open it, with no account.',
  'link.stable': 'The link and the code stay the same if you rename your bakery.',
  'link.qrCode': 'QR code of your shop link',
  'link.copy': 'Copy link',
  'link.copied': 'Link copied',
  'link.share': 'Share',
  'link.message': 'See my cakes and order yours: {{url}}',
  'link.saveQr': 'Save QR code',
});
