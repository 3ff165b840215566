import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../platform/DeviceProviders';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { Row } from './layout';
import { ScreenModal } from './ScreenModal';
import { Text } from './Text';
import { radius, space, themedStyles, useIsWide } from './theme';
import { t } from './words';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** Not a `Pressable`, which the modal's focus trap would focus although it is invisible. */
function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  function handleRelease(event: GestureResponderEvent): void {
    // Cancels the click that a browser would send to the screen below.
    event.preventDefault();
    onPress();
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    />
  );
}

/** A short task over the screen, shown for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <ScreenModal label={title} onClose={onClose}>
      <AboveKeyboard bottomInset={bottom}>
        <View style={[styles.scrim, isWide && styles.centred, { paddingTop: top + space.xl }]}>
          <Backdrop onPress={onClose} />
          <View
            style={[styles.sheet, isWide && styles.dialog, { paddingBottom: bottom + space.lg }]}
          >
            <Row style={styles.header}>
              <Text variant="title" role="heading" aria-level={2} grow>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </View>
      </AboveKeyboard>
    </ScreenModal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.background,
  },
  dialog: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.border },
  header: { padding: space.sm, paddingTop: space.md, paddingLeft: space.lg },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
}));
