import type { Design } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../platform/connection';
import { useAction } from '../../../platform/mutations';
import { Button } from '../../../ui/Button';
import { Choice } from '../../../ui/Choice';
import { Row, Stack } from '../../../ui/layout';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { radius, space } from '../../../ui/theme';
import { PreviewMenu } from '../../support/ContentMenus';
import { getSelectedPreview } from '../designView';
import { PreviewDisclaimer } from '../PreviewDisclaimer';
import { selectPreview } from '../queries';
import { t } from '../words';

export function PreviewPicker({ design }: { design: Design }): ReactNode {
  const isOnline = useOnline();
  const selection = useAction(selectPreview);
  const selectedId = selection.isPending
    ? selection.variables.imageId
    : getSelectedPreview(design)?.id;
  const selectImage = (imageId: string | null): void =>
    selection.mutate({ id: design.id, imageId });
  return (
    <Stack gap="xs">
      <Row role="radiogroup" aria-label={t('preview.heading')}>
        {design.previews.map((image, index) => (
          <Choice
            key={image.id}
            label={t('preview.item', { number: index + 1 })}
            selected={image.id === selectedId}
            disabled={!isOnline}
            onPress={() => selectImage(image.id)}
            style={styles.option}
          >
            <Picture image={image} description="" style={styles.thumbnail} />
          </Choice>
        ))}
      </Row>
      <PreviewDisclaimer />
      <Row justify="flex-end">
        {selectedId && (
          <Button
            small
            kind="quiet"
            label={t('preview.sketch')}
            disabled={!isOnline}
            onPress={() => selectImage(null)}
          />
        )}
        <PreviewMenu previews={design.previews} />
      </Row>
      {!selectedId && <Text variant="small">{t('preview.unselected')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, maxWidth: 160, padding: space.xs },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: radius.sm },
});
