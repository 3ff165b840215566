import {
  defineWords,
  formatShortPlaceName,
  type Baker,
  type Language,
} from '@cake-market/contract';
import escapeHtml from 'escape-html';
import { PREVIEW_IMAGE_SIZE } from './images';

const t = defineWords('shopPage', {
  siteName: 'Cake Market',
  title: '{{name}} on Cake Market',
  description: 'Custom cakes in {{place}}. Design yours and ask for a quote.',
});

interface ShopPage {
  baker: Baker;
  url: string;
  imageUrl: string;
  language: Language;
}

/** Replaces the title in the web app's `html` with the shop's title and Open Graph tags. */
export function addOpenGraphTags(
  html: string,
  { baker, url, imageUrl, language }: ShopPage,
): string {
  const properties = {
    type: 'website',
    site_name: t('siteName', {}, language),
    title: baker.businessName,
    description: t('description', { place: formatShortPlaceName(baker.locality.name) }, language),
    url,
    image: imageUrl,
    'image:type': 'image/jpeg',
    'image:width': String(PREVIEW_IMAGE_SIZE),
    'image:height': String(PREVIEW_IMAGE_SIZE),
  };
  const title = `<title>${escapeHtml(t('title', { name: baker.businessName }, language))}</title>`;
  const tags = Object.entries(properties).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
  );
  // A replacer function, because a replacement string would expand "$&" in a business name.
  return html.replace(/<title>.*?<\/title>/, () => [title, ...tags].join('\n'));
}
