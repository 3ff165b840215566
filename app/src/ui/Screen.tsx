import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../platform/DeviceProviders';
import { usePageTitle } from '../platform/usePageTitle';
import { IconButton } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { FormScrollView } from './FormScrollView';
import { Row, Stack } from './layout';
import { Text } from './Text';
import {
  HEADER_HEIGHT,
  MAX_FIXED_FONT_SCALE,
  pageWidth,
  radius,
  space,
  themedStyles,
  useIsWide,
} from './theme';
import { t } from './words';

const WIDE_FOOTER_ACTIONS_WIDTH = 400;

/** Set around the tabs, whose screens have no Back and sit on the tab bar. */
export const TabContext = createContext<{ headerButtons: ReactNode } | null>(null);

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. The place for the next step. */
  footer?: ReactNode;
  /** Precedes `footer`: above it on a phone, and beside it on a `wide` screen. */
  summary?: ReactNode;
  /** For content that does its own scrolling and padding, such as a list. */
  fixed?: boolean;
  /** Uses a laptop's width. Without it, a screen above the tabs is a panel there. */
  wide?: boolean;
}

function Header({ title, subtitle, actions }: FrameProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const tab = use(TabContext);
  const hasBack = !tab && navigation.canGoBack();
  usePageTitle(title);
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
  summary,
  fixed,
  wide,
  children,
  ...header
}: PropsWithChildren<FrameProps>): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isWideWindow = useIsWide();
  const isTab = use(TabContext) !== null;
  const isAboveTabBar = isTab && !isWideWindow;
  const isWidePage = isWideWindow && wide;
  const isPanel = isWideWindow && !wide && !isTab;
  const column = [styles.column, isWidePage && (isTab ? styles.wideTab : styles.wide)];
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
  };
  return (
    <AboveKeyboard bottomInset={safeArea.paddingBottom}>
      <View style={[styles.window, isPanel && styles.backdrop, safeArea]}>
        <View
          role="main"
          style={[styles.page, isPanel && styles.panel, (fixed || !isPanel) && styles.fill]}
        >
          <View style={column}>
            <Header {...header} />
            <ConnectionBanner />
          </View>
          {fixed ? (
            <View style={[column, styles.fill]}>{children}</View>
          ) : (
            <FormScrollView contentContainerStyle={[column, styles.content]}>
              {children}
            </FormScrollView>
          )}
          {footer ? (
            <View style={styles.footerEdge}>
              <View style={[column, styles.footer, isWidePage && styles.wideFooter]}>
                {summary}
                <Stack gap="sm" style={isWidePage && styles.wideFooterActions}>
                  {footer}
                </Stack>
              </View>
            </View>
          ) : null}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background },
  backdrop: { backgroundColor: colors.backdrop },
  page: { backgroundColor: colors.background },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: pageWidth.narrow,
    marginVertical: space.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: pageWidth.narrow, alignSelf: 'center' },
  wide: { maxWidth: pageWidth.wide },
  wideTab: { maxWidth: pageWidth.wideTab },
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
  wideFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xl,
  },
  wideFooterActions: { width: WIDE_FOOTER_ACTIONS_WIDTH },
}));
