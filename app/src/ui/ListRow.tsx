import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { space } from './theme';
import { TitleWithDetail } from './TitleWithDetail';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** A row of a flush card. */
export function ListRow({ title, detail, icon, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon glyph={icon} color="muted" size={22} />}
      <TitleWithDetail title={title} detail={detail} grow />
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => void onPress()} style={styles.row}>
      {content}
      <Icon glyph={ChevronRight} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
