import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useAction } from '../../platform/queries';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { t } from './words';

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const resend = useAction(async () => {
    await api.requestCode({ email });
    toast.success(t('code.resent'));
  });
  return (
    <Button
      kind="quiet"
      small
      label={t('code.resend')}
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
