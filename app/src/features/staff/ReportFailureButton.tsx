import { deliveryFailureReasons, type DeliveryFailureReason } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../platform/queries';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/Choice';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { reportDeliveryFailure } from './queries';
import { t } from './words';

function ReasonSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const [reason, setReason] = useState<DeliveryFailureReason>();
  const report = useAction(async () => {
    if (!reason) return;
    await reportDeliveryFailure({ orderId, reason });
    toast.success(t('failure.sent'));
    onClose();
  });

  return (
    <Sheet
      title={t('failure.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('failure.submit')}
          needsConnection
          disabled={!reason}
          busy={report.isPending}
          onPress={report.mutate}
        />
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label={t('failure.title')}>
        {deliveryFailureReasons.map((option) => (
          <ChoiceRow
            key={option}
            label={t(`failure.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Stack>
      <Text color="muted">{t('failure.body')}</Text>
    </Sheet>
  );
}

export function ReportFailureButton({ orderId }: { orderId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="danger" label={t('failure.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <ReasonSheet orderId={orderId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
