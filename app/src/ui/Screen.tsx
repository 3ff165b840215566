import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../platform/DeviceProviders';
import { IconButton } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { FormScrollView } from './FormScrollView';
import { Row, Stack } from './layout';
import { Text } from './Text';
import {
  HEADER_HEIGHT,
  MAX_FIXED_FONT_SCALE,
  pageWidth,
  space,
  themedStyles,
  useIsWide,
} from './theme';
import { t } from './words';

/** Set around the tabs, whose screens have no Back and sit on the tab bar. */
export const TabContext = createContext<{ headerButtons: ReactNode } | null>(null);

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. The place for the next step. */
  footer?: ReactNode;
  /** For content that does its own scrolling and padding, such as a list. */
  fixed?: boolean;
  /** Uses a laptop's width, not a single column's. */
  wide?: boolean;
}

function Header({ title, subtitle, actions }: FrameProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const tab = use(TabContext);
  const hasBack = !tab && navigation.canGoBack();
  // Sets the page title. A tab's title is its label in the tab bar.
  useEffect(() => {
    if (!tab) navigation.setOptions({ title });
  }, [navigation, tab, title]);
  return (
    <Row gap="xs" style={[styles.header, hasBack && styles.headerWithBack]}>
      {hasBack && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <Stack gap="none" grow>
        <Text
          variant={tab ? 'display' : subtitle ? 'heading' : 'title'}
          role="heading"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
      {tab?.headerButtons}
    </Row>
  );
}

/** The frame of every screen: safe areas, header, connection banner, scrolling and keyboard. */
export function Screen({
  footer,
  fixed,
  wide,
  children,
  ...header
}: PropsWithChildren<FrameProps>): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isWideWindow = useIsWide();
  const isAboveTabBar = use(TabContext) !== null && !isWideWindow;
  const column = [styles.column, wide && styles.wide];
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
  };
  return (
    <AboveKeyboard bottomInset={safeArea.paddingBottom}>
      <View role="main" style={[styles.screen, safeArea]}>
        <View style={column}>
          <Header {...header} />
        </View>
        <ConnectionBanner />
        {fixed ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <FormScrollView contentContainerStyle={[column, styles.content]}>
            {children}
          </FormScrollView>
        )}
        {footer ? (
          <View style={styles.footerEdge}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: pageWidth.narrow, alignSelf: 'center' },
  wide: { maxWidth: pageWidth.wide },
  header: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
