import type { ChangeField, ChangeResolution, Order, OrderChange } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../../platform/mutations';
import { toast } from '../../../platform/toast';
import { Button, type ButtonProps } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { resolveOrderChange } from '../queries';
import { formatChangeValue } from './formatChangeValue';
import { PinChangeNotice } from './PinChangeNotice';
import { useOtherPartyName } from './useOtherPartyName';
import { t } from './words';

function FieldComparison({
  change,
  field,
}: {
  change: OrderChange;
  field: ChangeField;
}): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs" role="group" aria-label={t(`field.${field}`)}>
      <Text variant="label">{t(`field.${field}`)}</Text>
      <Row align="stretch">
        <Stack gap="none" grow style={[styles.value, styles.oldValue]}>
          <Text variant="caption" color="muted">
            {t('value.old')}
          </Text>
          <Text variant="small" color="muted">
            {formatChangeValue(change.oldValues, field)}
          </Text>
        </Stack>
        <Stack gap="none" grow style={[styles.value, styles.newValue]}>
          <Text variant="caption" color="accent">
            {t('value.new')}
          </Text>
          <Text variant="label">{formatChangeValue(change.newValues, field)}</Text>
        </Stack>
      </Row>
    </Stack>
  );
}

function ResolutionButtons({ order, changeId }: { order: Order; changeId: string }): ReactNode {
  const resolution = useAction(async (status: ChangeResolution) => {
    await resolveOrderChange({ orderId: order.id, id: changeId, status });
    if (status === 'accepted') toast.success(t('open.accepted'));
  });
  const getButtonProps = (status: ChangeResolution): Omit<ButtonProps, 'label'> => ({
    small: true,
    needsConnection: true,
    disabled: resolution.isPending,
    busy: resolution.isPending && resolution.variables === status,
    onPress: () => resolution.mutate(status),
  });

  if (!order.actions.includes('answer_change')) {
    return <Button kind="secondary" label={t('open.withdraw')} {...getButtonProps('withdrawn')} />;
  }
  return (
    <Row align="flex-start">
      <Button grow kind="secondary" label={t('open.decline')} {...getButtonProps('declined')} />
      <Button grow label={t('open.accept')} {...getButtonProps('accepted')} />
    </Row>
  );
}

/** Renders nothing unless the order has an open proposal. */
export function OpenChangeCard({ order }: { order: Order }): ReactNode {
  const styles = useStyles();
  const name = useOtherPartyName(order);
  const change = order.changes.find(({ status }) => status === 'open');
  if (!change) return null;

  const direction = order.actions.includes('answer_change') ? 'received' : 'sent';
  return (
    <Card style={direction === 'received' && styles.highlighted}>
      <Stack gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(`open.${direction}`, { name })}
        </Text>
        <Text variant="small" color="muted">
          {t(`open.${direction}Detail`)}
        </Text>
      </Stack>
      {change.fields.map((field) => (
        <FieldComparison key={field} change={change} field={field} />
      ))}
      <PinChangeNotice change={change} />
      <ResolutionButtons order={order} changeId={change.id} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  highlighted: { borderColor: colors.accent },
  value: { borderRadius: radius.md, paddingHorizontal: space.md, paddingVertical: space.sm },
  oldValue: { backgroundColor: colors.sunken },
  newValue: { backgroundColor: colors.accentSoft },
}));
