import {
  formatCakeServings,
  formatCakeSize,
  getColorLabel,
  getDecorationLabel,
  getFrostingLabel,
  getShapeLabel,
  type Cake,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ColorDot } from './ColorDot';
import type { DesignView } from './designView';
import { DietaryTags } from './DietaryTags';
import { ReferencePhotos } from './ReferencePhotos';
import { t } from './words';

/** Renders nothing for an empty `value`. */
function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  if (!value) return null;
  return (
    <Row align="flex-start" gap="md">
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <Stack gap="xs" grow>
        {typeof value === 'string' ? (
          <Text variant="label" selectable>
            {value}
          </Text>
        ) : (
          value
        )}
      </Stack>
    </Row>
  );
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

export function formatShape({ shape, customShape }: Cake): string | null {
  return shape === 'custom' ? customShape : shape && getShapeLabel(shape);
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
      {preview && (
        <Text variant="caption" color="muted">
          {t('preview.disclaimer')}
        </Text>
      )}
      <DietaryTags cake={cake} />
      <DetailRow label={t('field.size')} value={cake.size && formatCakeSize(cake)} />
      <DetailRow label={t('field.weight')} value={formatCakeServings(cake)} />
      <DetailRow label={t('field.shape')} value={formatShape(cake)} />
      <DetailRow label={t('field.flavor')} value={cake.flavor} />
      <DetailRow
        label={t('field.frosting')}
        value={cake.frosting && getFrostingLabel(cake.frosting)}
      />
      <DetailRow
        label={t('field.colors')}
        value={cake.colors.length > 0 && <ColorList colors={cake.colors} />}
      />
      <DetailRow
        label={t('field.decorations')}
        value={cake.decorations.map(getDecorationLabel).join(', ')}
      />
      <DetailRow label={t('field.theme')} value={cake.theme} />
      <DetailRow
        label={t('field.message')}
        value={
          cake.message && (
            <Text variant="heading" selectable>
              {cake.message}
            </Text>
          )
        }
      />
      <DetailRow label={t('field.notes')} value={cake.notes} />
      <DetailRow
        label={t('field.referencePhotos')}
        value={referencePhotos.length > 0 && <ReferencePhotos photos={referencePhotos} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { width: 92 } });
