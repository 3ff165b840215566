import {
  formatCakeServings,
  formatCakeShape,
  formatCakeSize,
  getColorLabel,
  getDecorationLabel,
  getFrostingLabel,
  translatePreset,
  type Cake,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { DetailRow } from '../../ui/DetailRow';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ColorDot } from './ColorDot';
import type { DesignView } from './designView';
import { DietaryTags } from './DietaryTags';
import { PreviewDisclaimer } from './PreviewDisclaimer';
import { ReferencePhotos } from './ReferencePhotos';
import { t } from './words';

const LABEL_WIDTH = 92;

function FieldRow(props: { label: string; value: ReactNode }): ReactNode {
  return <DetailRow {...props} labelWidth={LABEL_WIDTH} />;
}

function ColorList({ colors }: Pick<Cake, 'colors'>): ReactNode {
  return colors.map((hex, index) => (
    <Row key={index}>
      <ColorDot hex={hex} size={18} />
      <Text variant="label">{getColorLabel(hex)}</Text>
      <Text variant="caption" color="muted" selectable>
        {hex}
      </Text>
    </Row>
  ));
}

interface CakeDetailsProps {
  /** A `DesignCopy` or a design in the builder. */
  design: Pick<DesignView, 'cake' | 'preview' | 'referencePhotos'>;
}

/** The cake's full specification. The caller renders the picture and title above it. */
export function CakeDetails({ design }: CakeDetailsProps): ReactNode {
  const { cake, preview, referencePhotos } = design;
  return (
    <Stack gap="sm">
      {preview && <PreviewDisclaimer />}
      <DietaryTags cake={cake} />
      <FieldRow label={t('field.size')} value={cake.size && formatCakeSize(cake)} />
      <FieldRow label={t('field.weight')} value={formatCakeServings(cake)} />
      <FieldRow label={t('field.shape')} value={formatCakeShape(cake)} />
      <FieldRow label={t('field.flavor')} value={translatePreset(cake.flavor)} />
      <FieldRow
        label={t('field.frosting')}
        value={cake.frosting && getFrostingLabel(cake.frosting)}
      />
      <FieldRow
        label={t('field.colors')}
        value={cake.colors.length > 0 && <ColorList colors={cake.colors} />}
      />
      <FieldRow
        label={t('field.decorations')}
        value={cake.decorations.map(getDecorationLabel).join(', ')}
      />
      <FieldRow label={t('field.theme')} value={translatePreset(cake.theme)} />
      <FieldRow
        label={t('field.message')}
        value={
          cake.message && (
            <Text variant="heading" selectable>
              {cake.message}
            </Text>
          )
        }
      />
      <FieldRow label={t('field.notes')} value={cake.notes} />
      <FieldRow
        label={t('field.referencePhotos')}
        value={referencePhotos.length > 0 && <ReferencePhotos photos={referencePhotos} />}
      />
    </Stack>
  );
}
