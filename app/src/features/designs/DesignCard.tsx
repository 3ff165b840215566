import { formatCakeServings, formatCakeSize, formatCakeTitle } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, useIsLargeText, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CompareQuotesButton } from '../quotes/comparison/CompareQuotesButton';
import { isShareable, type DesignView } from './designView';
import { deleteDesign } from './drafts';
import { useSyncLabel } from './useSyncLabel';
import { t } from './words';

const PICTURE_SIZE = 120;

const statusTones = { draft: 'neutral', shared: 'accent', ordered: 'success' } as const;

async function confirmDeletion({ id, status }: DesignView): Promise<void> {
  const isConfirmed = await confirm({
    title: t('delete.title'),
    body: t(status === 'draft' ? 'delete.body.draft' : 'delete.body.shared'),
    confirmLabel: t('delete.confirm'),
    danger: true,
  });
  if (isConfirmed) deleteDesign(id);
}

export function DesignCard({ design }: { design: DesignView }): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isStacked = useIsLargeText() || isWide;
  const syncLabel = useSyncLabel(design);
  const { id, cake, status, preview, draft } = design;
  const title = formatCakeTitle(cake);

  function openBuilder(): void {
    navigation.navigate('Builder', {
      designId: id,
      step: isShareable(design) ? 'preview' : 'size',
    });
  }

  return (
    <Card flush style={styles.card}>
      <View>
        <Touchable onPress={openBuilder} style={[styles.content, !isStacked && styles.row]}>
          <CakePicture design={design} size={isWide ? undefined : PICTURE_SIZE} />
          <Stack gap="sm" justify="space-between" grow={!isStacked}>
            <Stack gap="none">
              <Text variant="heading" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="small" color="muted">
                {formatCakeSize(cake)}
              </Text>
              <Text variant="small" color="muted">
                {formatCakeServings(cake)}
              </Text>
            </Stack>
            <Row wrap gap="xs" style={styles.tags}>
              <Tag label={t(`status.${status}`)} tone={statusTones[status]} />
              {preview && <Tag label={t('preview.badge')} />}
              {draft && <Tag label={syncLabel} tone={draft.problem ? 'danger' : 'warning'} />}
            </Row>
          </Stack>
        </Touchable>
        <View style={styles.deleteButton}>
          <IconButton
            icon={Trash}
            color="muted"
            label={t('delete.label', { title })}
            onPress={() => confirmDeletion(design)}
          />
        </View>
      </View>
      <CompareQuotesButton design={design.saved} style={styles.compareButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { gap: space.md, padding: space.md },
  row: { flexDirection: 'row' },
  tags: { marginRight: space.xxl },
  compareButton: { paddingHorizontal: space.md, paddingBottom: space.md },
  deleteButton: { position: 'absolute', right: space.xs, bottom: space.xs },
});
