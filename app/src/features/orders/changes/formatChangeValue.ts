import {
  formatDay,
  formatPhone,
  formatWindowHours,
  type ChangeField,
  type ChangeValues,
} from '@cake-market/contract';
import { formatAddressLine } from '../formatAddressLine';
import { t as orderWords } from '../words';
import { t } from './words';

function formatMessage(message: string): string {
  return message ? orderWords('card.message', { message }) : t('value.noMessage');
}

function formatAddress(address: NonNullable<ChangeValues['address']>): string {
  const { landmark } = address;
  const line = formatAddressLine(address);
  return landmark ? `${line}\n${orderWords('address.landmark', { landmark })}` : line;
}

/** Returns undefined if `values` omits `field`. */
export function formatChangeValue(values: ChangeValues, field: ChangeField): string | undefined {
  const { message, deliveryAt, address, recipient } = values;
  switch (field) {
    case 'message':
      return message === undefined ? undefined : formatMessage(message);
    case 'deliveryAt':
      return deliveryAt && `${formatDay(deliveryAt)}\n${formatWindowHours(deliveryAt)}`;
    case 'address':
      return address && formatAddress(address);
    case 'recipient':
      return recipient && `${recipient.recipientName}\n${formatPhone(recipient.recipientPhone)}`;
  }
}
