import { describeProblem } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useSite } from '../../platform/useSite';
import { Notice } from '../../ui/Notice';

/** Renders nothing unless the server has no payment provider. */
export function PaymentsOffNotice(): ReactNode {
  if (useSite()?.features.payments !== false) return null;
  return <Notice tone="warning" text={describeProblem({ code: 'payments_unavailable' })} />;
}
