import { formatCakeTitle, type OrderSummary } from '@cake-market/contract';
import { t } from './words';

export function formatOrderTitle({ design }: OrderSummary): string {
  return design ? formatCakeTitle(design.cake) : t('cake');
}
