import { formatTime, MINUTE, PAYMENT_TIMEOUT, SECOND, type Instant } from '@cake-market/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useNow } from '../../platform/useNow';
import { IconLabel } from '../../ui/IconLabel';
import { t } from './words';

const UPDATE_INTERVAL = 5 * SECOND;
const WARNING_THRESHOLD = 5 * MINUTE;

/** Display only: the device clock may be wrong, so the server enforces `deadline`. */
export function PaymentCountdown({ deadline }: { deadline: Instant }): ReactNode {
  const now = useNow(UPDATE_INTERVAL);

  const remainingTime = Math.min(Date.parse(deadline) - now, PAYMENT_TIMEOUT);
  const params = { minutes: Math.ceil(remainingTime / MINUTE), time: formatTime(deadline) };
  const color = remainingTime <= WARNING_THRESHOLD ? 'danger' : 'muted';
  return (
    <IconLabel
      center
      icon={Clock}
      color={color}
      label={t(remainingTime > 0 ? 'timeLeft' : 'timeExpired', params)}
    />
  );
}
