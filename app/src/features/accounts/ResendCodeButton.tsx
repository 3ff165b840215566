import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { toast } from '../../platform/toast';
import { ActionButton } from '../../ui/ActionButton';
import { t } from './words';

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  async function resendCode(): Promise<void> {
    await api.requestCode({ email });
    toast.success(t('code.resent'));
  }

  return <ActionButton kind="quiet" small label={t('code.resend')} action={resendCode} />;
}
