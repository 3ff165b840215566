import { MAX_BAKERS_PER_REQUEST } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { toast } from '../../../platform/toast';
import { Button, IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles, TOUCH_SIZE, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { t } from '../words';
import { useBakerSelection, type SelectedBaker } from './useBakerSelection';

function BakerCheckbox({ baker }: { baker: SelectedBaker }): ReactNode {
  const styles = useStyles();
  const [bakers, setBakers] = useBakerSelection();
  const { id, businessName } = baker;
  const isSelected = bakers.some((other) => other.id === id);

  function toggleBaker(): void {
    if (isSelected) setBakers(bakers.filter((other) => other.id !== id));
    else if (bakers.length < MAX_BAKERS_PER_REQUEST) setBakers([...bakers, { id, businessName }]);
    else toast.error(t('selection.full', { max: MAX_BAKERS_PER_REQUEST }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('selection.addBaker', { name: businessName })}
      onPress={toggleBaker}
      style={styles.checkbox}
    >
      <Icon glyph={isSelected ? SquareCheck : Square} color={isSelected ? 'accent' : 'muted'} />
      <Text variant="label" color={isSelected ? 'accent' : 'text'}>
        {t('selection.add')}
      </Text>
    </Touchable>
  );
}

/** The footer of a search result: asks this baker alone, or adds her to a request for several. */
export function BakerCardActions({ baker }: { baker: SelectedBaker }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row
      wrap
      role="group"
      aria-label={baker.businessName}
      justify="space-between"
      style={styles.actions}
    >
      <BakerCheckbox baker={baker} />
      <Button
        small
        kind="secondary"
        label={t('search.getQuote')}
        onPress={() => navigation.navigate('ShareDesign', { bakerId: baker.id })}
      />
    </Row>
  );
}

export function BakerSelectionFooter(): ReactNode {
  const navigation = useNavigation();
  const [bakers, setBakers] = useBakerSelection();
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <IconButton icon={X} label={t('selection.clear')} onPress={() => setBakers([])} />
      {!isLargeText && (
        <Text variant="caption" color="muted" numberOfLines={3} grow>
          {bakers.map(({ businessName }) => businessName).join(', ')}
        </Text>
      )}
      <Button
        grow={isLargeText}
        label={t('selection.ask', { count: bakers.length })}
        onPress={() => navigation.navigate('AskBakers')}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  actions: { padding: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
