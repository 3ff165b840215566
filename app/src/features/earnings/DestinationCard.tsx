import { formatMoment, type Earnings } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { t } from './words';

export function DestinationCard({ earnings }: { earnings: Earnings }): ReactNode {
  const { destinationLabel, payoutsHeldUntil } = earnings;
  const navigation = useNavigation();
  const openForm = (): void => navigation.navigate('PayoutDestination');
  if (!destinationLabel) {
    return (
      <Notice tone="accent" icon={Landmark} text={t('destination.missing')}>
        <Button small label={t('destination.add')} onPress={openForm} />
      </Notice>
    );
  }
  return (
    <Stack>
      <Card flush>
        <ListRow
          icon={Landmark}
          title={t('destination.title')}
          detail={destinationLabel}
          onPress={openForm}
        />
      </Card>
      {payoutsHeldUntil && (
        <Notice text={t('destination.held', { time: formatMoment(payoutsHeldUntil) })} />
      )}
    </Stack>
  );
}
