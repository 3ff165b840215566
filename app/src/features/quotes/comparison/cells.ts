import {
  formatMoment,
  formatRupees,
  formatWindow,
  getDistanceKm,
  type ComparedRequest,
  type Ingredient,
  type Place,
  type Quote,
  type VegMark,
} from '@cake-market/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '../../../ui/Icon';
import type { ColorName, Tone } from '../../../ui/theme';
import { formatDistance } from '../../places/formatDistance';
import { t as reviewWords } from '../../reviews/words';
import { getRestrictionLabel, getVegMarkLabel } from '../foodSafety/labels';
import { t as quoteWords } from '../words';
import { t } from './words';

export interface Cell {
  text: string;
  variant?: 'title';
  color?: ColorName;
  icon?: Glyph;
  vegMark?: VegMark;
  detail?: string;
  tag?: { label: string; tone: Tone };
}

/** Says why `request` has no quote to compare. */
export function createStatusCell({ conversation, quote }: ComparedRequest): Cell {
  const { isClosed, requestStatus } = conversation;
  if (isClosed || requestStatus === 'closed') return { text: t('status.closed'), color: 'muted' };
  if (requestStatus === 'rejected') return { text: t('status.rejected'), color: 'muted' };
  if (requestStatus === 'pending' || !quote) {
    return { text: t('status.pending'), color: 'muted' };
  }
  return { text: quoteWords(`status.${quote.status}`), color: 'muted' };
}

function formatFee({ isCollection, deliveryFeeMinor }: Quote): string {
  if (isCollection) return t('total.collection');
  if (!deliveryFeeMinor) return t('total.noFee');
  return t('total.withFee', { fee: formatRupees(deliveryFeeMinor) });
}

export function createTotalCell(
  quote: Quote,
  { conversation }: ComparedRequest,
  isLowest: boolean,
): Cell {
  const cell: Cell = {
    text: formatRupees(quote.totalMinor),
    variant: 'title',
    detail: formatFee(quote),
  };
  if (quote.design?.id !== conversation.design?.id) {
    return { ...cell, tag: { label: t('total.outdated'), tone: 'warning' } };
  }
  return isLowest ? { ...cell, tag: { label: t('total.lowest'), tone: 'success' } } : cell;
}

/** Prevents a narrow column from wrapping inside the time of "Sat 9 Jan, 4–6 pm". */
function insertBreakAfterDate(dateAndTime: string): string {
  return dateAndTime.replace(', ', ',\n');
}

export function createDeadlineCell({ status, expiresAt }: Quote): Cell | null {
  return status === 'open' ? { text: insertBreakAfterDate(formatMoment(expiresAt)) } : null;
}

export function createTimeCell({ deliveryAt }: Quote, { conversation }: ComparedRequest): Cell {
  const text = insertBreakAfterDate(formatWindow(deliveryAt));
  const { requestedDeliveryAt } = conversation;
  if (!requestedDeliveryAt || requestedDeliveryAt === deliveryAt) return { text };
  return { text, tag: { label: t('time.differs'), tone: 'warning' } };
}

export function createVegMarkCell({ foodSafety }: Quote): Cell | null {
  if (!foodSafety) return null;
  return { text: getVegMarkLabel(foodSafety.vegMark), vegMark: foodSafety.vegMark };
}

export function createRestrictionsCell({ foodSafety }: Quote): Cell {
  const text = foodSafety?.confirmedRestrictions.map(getRestrictionLabel).join('\n');
  if (!text) return { text: t('notAsked'), color: 'warning' };
  return { text, color: 'success' };
}

export function createKitchenCell({ foodSafety }: Quote, ingredient: Ingredient): Cell {
  const answer = foodSafety?.kitchenAnswers.find((other) => other.ingredient === ingredient);
  if (!answer) return { text: t('notAsked'), color: 'warning' };
  return answer.isHandled
    ? { text: t('kitchen.handled'), color: 'warning', icon: TriangleAlert }
    : { text: t('kitchen.notHandled'), color: 'success', icon: ShieldCheck };
}

export function createRatingCell({ baker }: ComparedRequest): Cell {
  if (baker.ratingAvg === null) return { text: reviewWords('unrated'), color: 'muted' };
  const detail = reviewWords('reviewCount', { count: baker.ratingCount });
  return { text: baker.ratingAvg.toFixed(1), icon: Star, detail };
}

/** Measures to the requested locality, or to `deliverTo` if the request has none. */
export function createDistanceCell(
  { baker, conversation }: ComparedRequest,
  deliverTo: Place | null,
): Cell | null {
  const requested = conversation.requestedLocality ?? deliverTo;
  // A request's coordinates are rounded, so `deliverTo` gives the distance that the search showed.
  const destination = requested?.name === deliverTo?.name ? deliverTo : requested;
  return destination && { text: formatDistance(getDistanceKm(baker.locality, destination)) };
}
