import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { atom, useAtom, useAtomValue } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHardwareBack } from '../../platform/useHardwareBack';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { t } from './words';

/** True while the user chooses a message to report in the focused chat. */
export const isSelectingMessageAtom = atom(false);

export function MessageSelectionBanner(): ReactNode {
  const styles = useStyles();
  const [isSelecting, setIsSelecting] = useAtom(isSelectingMessageAtom);
  // The cleanup ends the selection when the chat loses focus.
  useFocusEffect(useCallback(() => (): void => setIsSelecting(false), [setIsSelecting]));
  useHardwareBack(isSelecting, () => setIsSelecting(false));
  useAnnouncement(isSelecting ? t('report.selectMessage') : undefined);
  if (!isSelecting) return null;
  return (
    <Row style={styles.banner}>
      <Text variant="label" role="alert" grow>
        {t('report.selectMessage')}
      </Text>
      <Button small kind="quiet" label={t('report.cancel')} onPress={() => setIsSelecting(false)} />
    </Row>
  );
}

/** Renders only during a selection, so that a chat normally has no per-message controls. */
export function ReportMessageButton({ messageId }: { messageId: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!useAtomValue(isSelectingMessageAtom)) return null;
  return (
    <View style={styles.flag}>
      <IconButton
        kind="secondary"
        icon={Flag}
        label={t('report.title.message')}
        onPress={() =>
          navigation.navigate('Report', { subjectType: 'message', subjectId: messageId })
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { paddingLeft: space.lg, backgroundColor: colors.accentSoft },
  // Occupies the margin beside an incoming bubble, so that the list does not shift.
  flag: { position: 'absolute', right: 0, bottom: 0 },
}));
