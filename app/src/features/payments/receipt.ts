import {
  displayName,
  formatCakeSize,
  formatCakeTitle,
  formatDate,
  formatRupees,
  formatTime,
  formatWindow,
  getDietaryLabel,
  type Cake,
  type Order,
  type OrderPayment,
  type Quote,
} from '@cake-market/contract';
import escapeHtml from 'escape-html';
import { renderTextElement, type PrintDocument } from '../../platform/printDocument';
import { getVegMarkLabel } from '../quotes/foodSafety/labels';
import { getCustomerLines, type AmountLine } from './amountLines';
import { t } from './words';

export interface Receipt {
  details: { label: string; value: string }[];
  lines: AmountLine[];
}

function formatItem(cake: Cake, { foodSafety }: Quote): string {
  const vegLabels = foodSafety ? [getVegMarkLabel(foodSafety.vegMark)] : [];
  return [
    formatCakeTitle(cake),
    formatCakeSize(cake),
    ...vegLabels,
    ...cake.dietary.map(getDietaryLabel),
  ].join(' · ');
}

/** Returns null for an order that was never paid. */
export function createReceipt(order: Order, payment: OrderPayment, quote: Quote): Receipt | null {
  if (!payment.capture) return null;
  const { ref, createdAt } = payment.capture;
  const windowLabel = t(order.isCollection ? 'receipt.collection' : 'receipt.delivery');
  const item = order.design ? formatItem(order.design.cake, quote) : t('line.cake');
  return {
    details: [
      { label: t('receipt.order'), value: order.number },
      { label: t('receipt.paidOn'), value: `${formatDate(createdAt)}, ${formatTime(createdAt)}` },
      { label: t('receipt.paymentRef'), value: ref },
      { label: t('receipt.customer'), value: displayName(order.customer.name) },
      { label: t('receipt.baker'), value: displayName(order.baker.name) },
      { label: t('receipt.fssai'), value: payment.bakerFssaiNumber ?? t('receipt.noFssai') },
      { label: t('receipt.item'), value: item },
      { label: windowLabel, value: formatWindow(order.deliveryAt) },
    ],
    lines: getCustomerLines(order, payment),
  };
}

const PRINT_STYLE = `
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; font: 11pt/1.5 system-ui, sans-serif }
  h1 { font: 20pt Georgia, serif }
  table { width: 100%; margin-bottom: 1.5rem; border-collapse: collapse }
  th { padding: .3rem 1rem .3rem 0; font-weight: inherit; text-align: left; white-space: nowrap }
  td { text-align: right; overflow-wrap: anywhere }
  .total { border-top: 1px solid; font-weight: bold }`;

function renderRow(label: string, value: string, className = ''): string {
  return `<tr class="${className}"><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

export function createReceiptDocument({ details, lines }: Receipt): PrintDocument {
  const title = t('receipt.heading');
  const detailRows = details.map(({ label, value }) => renderRow(label, value));
  const amountRows = lines.map(({ label, amountMinor, isTotal }) =>
    renderRow(label, formatRupees(amountMinor), isTotal ? 'total' : ''),
  );
  const bodyHtml = `${renderTextElement('h1', title)}
    <table>${detailRows.join('')}</table>
    <table>${amountRows.join('')}</table>
    ${renderTextElement('p', t('receipt.taxNote'))}`;
  return { title, css: PRINT_STYLE, bodyHtml };
}
