import { getDietaryLabel, type Cake } from '@cake-market/contract';
import Leaf from 'lucide-react-native/icons/leaf';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { t } from './words';

export function DietaryTags({ cake }: { cake: Pick<Cake, 'dietary' | 'allergens'> }): ReactNode {
  const { dietary, allergens } = cake;
  if (!dietary.length && !allergens.length) return null;
  return (
    <Row wrap gap="xs">
      {allergens.map((allergen) => (
        <Tag key={allergen} tone="danger" icon={TriangleAlert} label={t(`avoid.${allergen}`)} />
      ))}
      {dietary.map((flag) => (
        <Tag key={flag} tone="success" icon={Leaf} label={getDietaryLabel(flag)} />
      ))}
    </Row>
  );
}
