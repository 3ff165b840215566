import { CARD_PHOTO_COUNT, type Bakery } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useShopLink } from '../../shop/queries';
import { ProgressBar } from '../ProgressBar';
import { t } from '../words';

interface ProfileChecklistProps {
  bakery: Bakery;
  photoCount: number;
}

/** Lists the incomplete steps. Renders nothing once all are complete. */
export function ProfileChecklist({ bakery, photoCount }: ProfileChecklistProps): ReactNode {
  const navigation = useNavigation();
  const { data: shopLink } = useShopLink();
  if (!shopLink) return null;

  const steps = [
    { name: 'photos', route: 'Portfolio', isComplete: photoCount >= CARD_PHOTO_COUNT },
    { name: 'prices', route: 'BasePrices', isComplete: bakery.basePrices.length > 0 },
    { name: 'bio', route: 'EditBakery', isComplete: bakery.bio !== '' },
    { name: 'fssai', route: 'EditBakery', isComplete: bakery.fssaiNumber !== null },
    { name: 'shopLink', route: 'ShopLink', isComplete: shopLink.isShared },
  ] as const;
  const remainingSteps = steps.filter((step) => !step.isComplete);
  if (remainingSteps.length === 0) return null;

  const doneCount = steps.length - remainingSteps.length;
  return (
    <Card flush>
      <Stack gap="xs" style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('checklist.title')}
        </Text>
        <ProgressBar
          label={t('checklist.progress', { doneCount, total: steps.length })}
          fraction={doneCount / steps.length}
        />
      </Stack>
      {remainingSteps.map(({ name, route }) => (
        <ListRow
          key={name}
          icon={Circle}
          title={t(`checklist.${name}`, { photoCount: CARD_PHOTO_COUNT })}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { padding: space.lg, paddingBottom: space.sm } });
