import type { OrderChange } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { formatChangeValue } from './formatChangeValue';
import { t } from './words';

/** The fields of a resolved change, with the values that the viewer may see. */
export function ChangeSummary({ change }: { change: OrderChange }): ReactNode {
  const isAccepted = change.status === 'accepted';
  return change.fields.map((field) => {
    const oldValue = formatChangeValue(change.oldValues, field);
    const newValue = formatChangeValue(change.newValues, field);
    return (
      <Stack key={field} gap="none">
        <Text variant="caption" color="muted">
          {t(`field.${field}`)}
        </Text>
        {newValue && (
          <Text variant="small" color={isAccepted ? 'text' : 'muted'}>
            {newValue}
          </Text>
        )}
        {isAccepted && oldValue && (
          <Text variant="small" color="muted">
            {t('value.replaced', { value: oldValue })}
          </Text>
        )}
      </Stack>
    );
  });
}
