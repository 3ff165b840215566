import { bakerEndpoints, bakerLimits, type PortfolioItem } from '@cake-market/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionIconButton } from '../../../ui/ActionButton';
import { Card } from '../../../ui/Card';
import { Field } from '../../../ui/Form';
import { FormSheet, useSheetForm } from '../../../ui/FormSheet';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { radius, space } from '../../../ui/theme';
import { deletePortfolioItem, savePortfolioItem } from '../queries';
import { t } from '../words';

interface TileProps {
  item: PortfolioItem;
  index: number;
}

function DeleteButton({ item, index }: TileProps): ReactNode {
  return (
    <View style={styles.deleteButton}>
      <ActionIconButton
        kind="danger"
        icon={Trash}
        label={t('delete.label', { position: index + 1 })}
        confirmation={{
          title: t('delete.title'),
          body: t('delete.body'),
          confirmLabel: t('delete.confirm'),
          danger: true,
        }}
        action={() => deletePortfolioItem({ imageId: item.id })}
      />
    </View>
  );
}

export function PortfolioTile({ item, index }: TileProps): ReactNode {
  const { id: imageId, image, caption } = item;
  const form = useSheetForm(bakerEndpoints.savePortfolioItem.input, { caption }, (fields) =>
    savePortfolioItem({ imageId, ...fields }),
  );
  return (
    <>
      <Card flush onPress={form.openSheet} style={styles.card}>
        <Picture
          image={image}
          description={t('portfolio.photo', { position: index + 1 })}
          style={styles.thumbnail}
        />
        <Row style={styles.caption}>
          <Text variant="small" color={caption ? 'text' : 'accent'} numberOfLines={2} grow>
            {caption || t('caption.add')}
          </Text>
          <Icon glyph={Pencil} size={16} color="muted" />
        </Row>
      </Card>
      <DeleteButton item={item} index={index} />
      <FormSheet
        form={form}
        title={t('portfolio.photo', { position: index + 1 })}
        submitButton={{ label: t('save') }}
      >
        <Picture image={image} description="" style={styles.preview} />
        <Field
          form={form}
          name="caption"
          label={t('caption.label')}
          placeholder={t('caption.placeholder')}
          limit={bakerLimits.caption}
          onSubmitEditing={form.submit}
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  thumbnail: { width: '100%', aspectRatio: 1 },
  caption: { padding: space.md },
  deleteButton: { position: 'absolute', top: space.md, right: space.md },
  preview: { width: 140, height: 140, alignSelf: 'center', borderRadius: radius.md },
});
