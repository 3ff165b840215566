import { bakerEndpoints, bakerLimits, type PortfolioItem } from '@cake-market/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../platform/connection';
import { useAction } from '../../../platform/queries';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { confirm } from '../../../ui/confirm';
import { Field, SubmitButton } from '../../../ui/Form';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Picture } from '../../../ui/Picture';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { radius, space } from '../../../ui/theme';
import { useForm } from '../../../ui/useForm';
import { deletePortfolioItem, savePortfolioItem } from '../queries';
import { t } from '../words';

interface TileProps {
  item: PortfolioItem;
  index: number;
}

function DeleteButton({ item, index }: TileProps): ReactNode {
  const isOnline = useOnline();
  const deletion = useAction(deletePortfolioItem);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      body: t('delete.body'),
      confirmLabel: t('delete.confirm'),
      danger: true,
    });
    if (isConfirmed) deletion.mutate({ imageId: item.id });
  }

  return (
    <View style={styles.deleteButton}>
      <IconButton
        kind="danger"
        icon={Trash}
        label={t('delete.label', { position: index + 1 })}
        disabled={!isOnline || deletion.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

export function PortfolioTile({ item, index }: TileProps): ReactNode {
  const { id: imageId, image, caption } = item;
  const [isEditing, setIsEditing] = useState(false);
  // The form state is outside the sheet, so that closing the sheet keeps the text.
  const form = useForm(bakerEndpoints.savePortfolioItem.input, { caption }, async (fields) => {
    await savePortfolioItem({ imageId, ...fields });
    setIsEditing(false);
  });
  return (
    <>
      <Card flush onPress={() => setIsEditing(true)} style={styles.card}>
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
      {isEditing && (
        <Sheet
          title={t('portfolio.photo', { position: index + 1 })}
          onClose={() => setIsEditing(false)}
          footer={<SubmitButton form={form} label={t('save')} />}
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
        </Sheet>
      )}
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
