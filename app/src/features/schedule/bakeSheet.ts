import {
  formatCakeShape,
  formatMoment,
  formatWindowHours,
  getColorLabel,
  getDecorationLabel,
  getFrostingLabel,
  listRestrictions,
  translatePreset,
  type Cake,
  type DayOrders,
  type Image,
} from '@cake-market/contract';
import { renderCakeSvg } from '@cake-market/sketch';
import escapeHtml from 'escape-html';
import { renderTextElement, type PrintDocument } from '../../platform/printDocument';
import { serverUrl } from '../../platform/server';
import { t as designWords } from '../designs/words';
import { getRestrictionLabel, getVegMarkLabel } from '../quotes/foodSafety/labels';
import { toBakeSheetItem, type BakeSheetItem } from './bakeSheetItems';
import { mergeByDueTime } from './dayEntries';
import { formatCalendarDay, formatSizeAndWeight, joinParts } from './format';
import { t } from './words';

const PRINT_STYLE = `
  @page { margin: 12mm }
  body { margin: 0; font: 10pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { margin: 0; font: 20pt Georgia, serif }
  h2, h3 { margin: 0 0 1mm; font-size: 13pt }
  h3 { font-weight: normal }
  p { margin: 0 0 1mm; white-space: pre-wrap }
  header { margin-bottom: 4mm }
  article { display: flex; padding: 3mm 0; border-top: 1px solid; break-inside: avoid }
  .due { width: 36mm }
  .picture { width: 34mm; margin: 0 4mm }
  .picture > * { width: 34mm; height: 34mm; object-fit: contain }
  .cake { flex: 1 }
  .cake img { height: 20mm; margin-right: 2mm }
  .label { color: #555 }
  .message { display: inline-block; padding: 0 2mm; border: 1px dashed; font: 15pt/1.6 Georgia, serif }
  strong { font-size: 12pt }`;

function renderDetail(label: string, value: string, className = ''): string {
  if (!value) return '';
  const valueHtml = `<bdi class="${className}">${escapeHtml(value)}</bdi>`;
  return `<p><span class="label">${escapeHtml(label)}:</span> ${valueHtml}</p>`;
}

function renderImage(image: Image): string {
  return `<img alt="" src="${escapeHtml(serverUrl + image.thumbnailUrl)}">`;
}

function renderPicture({ picture, cake }: BakeSheetItem): string {
  if (picture === 'sketch') return renderCakeSvg(cake);
  return picture ? renderImage(picture) : '';
}

function formatRestrictions({ cake, vegMark }: BakeSheetItem): string {
  return joinParts([
    vegMark && getVegMarkLabel(vegMark),
    ...listRestrictions(cake).map(getRestrictionLabel),
  ]);
}

function formatAppearance(cake: Cake): string {
  return joinParts([
    formatCakeShape(cake),
    cake.frosting && getFrostingLabel(cake.frosting),
    cake.colors.map(getColorLabel).join(', '),
    cake.decorations.map(getDecorationLabel).join(', '),
  ]);
}

function renderItem(item: BakeSheetItem): string {
  const { cake } = item;
  return `<article>
    <div class="due">
      ${renderTextElement('h2', formatWindowHours(item.deliveryAt))}
      ${renderTextElement('p', item.reference)}
      ${renderTextElement('p', item.customerName)}
      ${renderTextElement('p', item.deliveryLabel)}
    </div>
    <div class="picture">${renderPicture(item)}</div>
    <div class="cake">
      ${renderTextElement('h3', joinParts([translatePreset(cake.flavor), formatSizeAndWeight(cake, item.weightKg)]))}
      <p>${renderTextElement('strong', formatRestrictions(item))}</p>
      ${renderDetail(t('sheet.message'), cake.message, 'message')}
      ${renderTextElement('p', formatAppearance(cake))}
      ${renderDetail(designWords('field.theme'), translatePreset(cake.theme))}
      ${renderDetail(t('sheet.notes'), cake.notes)}
      ${renderDetail(t('sheet.quote'), item.quoteDescription)}
      ${item.referencePhotos.map(renderImage).join('')}
    </div>
  </article>`;
}

/** Unpaid orders are counted in a note and not listed, so that nobody bakes them. */
export function createBakeSheetDocument(
  day: string,
  dayOrders: DayOrders,
  printedAt: Date,
): PrintDocument {
  const paidOrders = dayOrders.orders.filter((order) => order.status !== 'pending_payment');
  const unpaidCount = dayOrders.orders.length - paidOrders.length;
  const items = mergeByDueTime({ ...dayOrders, orders: paidOrders }).map(toBakeSheetItem);
  const title = t('sheet.title', { day: formatCalendarDay(day) });
  const summary = t('sheet.summary', { count: items.length, printedAt: formatMoment(printedAt) });
  const bodyHtml = `<header>
      ${renderTextElement('h1', title)}
      ${renderTextElement('p', summary)}
      ${unpaidCount ? renderTextElement('p', t('sheet.unpaid', { count: unpaidCount })) : ''}
    </header>
    ${items.map(renderItem).join('')}`;
  return { title, css: PRINT_STYLE, bodyHtml };
}
