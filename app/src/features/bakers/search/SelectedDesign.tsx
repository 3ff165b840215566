import { formatCakeTitle } from '@cake-market/contract';
import { useAtomValue, useSetAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/Button';
import { CakePicture } from '../../../ui/CakePicture';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import type { DesignView } from '../../designs/designView';
import { useDesign } from '../../designs/queries';
import { NEW_DESIGN_ID } from '../../designs/routes';
import { selectedDesignIdAtom } from '../../designs/selection';
import { t } from '../words';

/** The design that the customer is finding a baker for. Undefined once it is ordered. */
export function useSelectedDesign(): DesignView | undefined {
  const designId = useAtomValue(selectedDesignIdAtom);
  // NEW_DESIGN_ID sends no request.
  const { data: design } = useDesign(designId ?? NEW_DESIGN_ID);
  return designId && design?.status !== 'ordered' ? design : undefined;
}

export function SelectedDesignBanner({ design }: { design: DesignView }): ReactNode {
  const styles = useStyles();
  const setSelectedDesignId = useSetAtom(selectedDesignIdAtom);
  return (
    <Row gap="md" style={styles.banner}>
      <CakePicture design={design} size={48} />
      <Stack gap="none" grow>
        <Text variant="caption" color="muted">
          {t('search.forDesign')}
        </Text>
        <Text variant="strong" numberOfLines={1}>
          {formatCakeTitle(design.cake)}
        </Text>
      </Stack>
      <IconButton
        icon={X}
        label={t('search.clearDesign')}
        onPress={() => setSelectedDesignId(null)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { padding: space.sm, borderRadius: radius.lg, backgroundColor: colors.sunken },
}));
