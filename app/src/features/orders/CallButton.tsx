import { formatPhone } from '@cake-market/contract';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { toast } from '../../platform/toast';
import { Button, type ButtonProps } from '../../ui/Button';
import { t } from './words';

interface CallButtonProps extends Partial<Pick<ButtonProps, 'label' | 'small' | 'grow'>> {
  /** In E.164 format. */
  phone: string;
}

export function CallButton({ phone, label = t('call'), ...props }: CallButtonProps): ReactNode {
  const openDialer = (): Promise<unknown> =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      toast.error(t('callFailed', { phone: formatPhone(phone) })),
    );
  return <Button {...props} kind="secondary" icon={Phone} label={label} onPress={openDialer} />;
}
