import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import { useSite } from '../../platform/useSite';
import { ActionButton } from '../../ui/ActionButton';
import { Notice } from '../../ui/Notice';
import { t } from './words';

export function ConfirmEmailInvite({
  reason = t('confirm.invite'),
}: {
  reason?: string;
}): ReactNode {
  const navigation = useNavigation();
  const site = useSite();
  const { email, emailConfirmed, role } = useUser();

  async function sendCode(): Promise<void> {
    await api.requestCode({ email });
    navigation.navigate('ConfirmEmail');
  }

  if (emailConfirmed || !site) return null;
  // Without mail, only a baker needs a confirmed address: payout details require one.
  if (!site.features.mail)
    return role === 'baker' && <Notice title={t('confirm.title')} text={t('mailOff')} />;
  return (
    <Notice tone="accent" icon={MailCheck} title={t('confirm.title')} text={reason}>
      <ActionButton small needsConnection label={t('code.send')} action={sendCode} />
    </Notice>
  );
}
