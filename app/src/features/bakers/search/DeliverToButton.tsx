import { formatShortPlaceName, type Place } from '@cake-market/contract';
import { useSetAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { radius, space, TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { deliverToAtom } from '../deliverTo';
import { t } from '../words';
import { DeliverToForm } from './DeliverToForm';

export function DeliverToButton({ deliverTo }: { deliverTo: Place }): ReactNode {
  const setDeliverTo = useSetAtom(deliverToAtom);
  const [isOpen, setIsOpen] = useState(false);
  const placeName = formatShortPlaceName(deliverTo.name);

  function selectPlace(place: Place): void {
    setIsOpen(false);
    setDeliverTo(place);
  }

  return (
    <>
      <Touchable
        aria-label={t('deliverTo.current', { place: placeName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon glyph={MapPin} color="accent" size={24} />
        <Stack gap="none" grow>
          <Text variant="caption" color="muted">
            {t('deliverTo.label')}
          </Text>
          <Row gap="xs">
            <Text variant="strong" numberOfLines={1}>
              {placeName}
            </Text>
            <Icon glyph={ChevronDown} size={18} />
          </Row>
        </Stack>
      </Touchable>
      {isOpen && (
        <Sheet title={t('deliverTo.title')} onClose={() => setIsOpen(false)}>
          <DeliverToForm onSelect={selectPlace} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    borderRadius: radius.sm,
  },
});
