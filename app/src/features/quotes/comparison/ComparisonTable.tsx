import type { ComparedRequest } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { CountBadge } from '../../../ui/CountBadge';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import {
  MAX_FIXED_FONT_SCALE,
  radius,
  space,
  themedStyles,
  useIsLargeText,
  useIsWide,
} from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { deliverToAtom } from '../../bakers/deliverTo';
import { AcceptButton, ViewOrderButton } from '../QuoteActions';
import { ComparisonCell } from './ComparisonCell';
import { buildComparisonRows, getCurrentQuote } from './rows';
import { t } from './words';

/** Three columns fit a 320-point screen. Further ones scroll horizontally. */
const MIN_COLUMN_WIDTH = 106;
const MIN_LARGE_TEXT_COLUMN_WIDTH = 150;
const LABEL_COLUMN_WIDTH = 200;

function BakerHeader({
  request: { baker, conversation },
}: {
  request: ComparedRequest;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('chatWith', { name: baker.businessName })}
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
      style={styles.baker}
    >
      <View>
        <Avatar name={baker.businessName} size={36} />
        <View style={styles.unreadCount}>
          <CountBadge count={conversation.unreadCount} />
        </View>
      </View>
      <Text
        center
        variant="label"
        color="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {baker.businessName}
      </Text>
    </Touchable>
  );
}

function RequestAction({ request }: { request: ComparedRequest }): ReactNode {
  const navigation = useNavigation();
  const quote = getCurrentQuote(request);
  if (quote?.orderId) return <ViewOrderButton orderId={quote.orderId} />;
  if (quote) return <AcceptButton quoteId={quote.id} />;
  return (
    <Button
      small
      kind="secondary"
      label={t('openChat')}
      onPress={() => navigation.navigate('Chat', { conversationId: request.conversation.id })}
    />
  );
}

/** One column per baker. The names and the actions stay in view while the rows scroll. */
export function ComparisonTable({ requests }: { requests: ComparedRequest[] }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const rows = buildComparisonRows(requests, useAtomValue(deliverToAtom));
  const columnWidth = useIsLargeText() ? MIN_LARGE_TEXT_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  const width = requests.length * columnWidth;
  return (
    <ScrollView horizontal bounces={false} contentContainerStyle={[styles.columns, { width }]}>
      <Stack gap="none" grow style={isWide && styles.wideTable}>
        <Row gap="xs" align="flex-start" style={[styles.header, isWide && styles.wideHeader]}>
          {requests.map((request) => (
            <BakerHeader key={request.baker.id} request={request} />
          ))}
        </Row>
        <ScrollView role="table" aria-label={t('title')} tabIndex={0} style={styles.body}>
          {rows.map(({ label, createCell }) => (
            <View key={label} role="row" style={isWide && styles.wideRow}>
              <Text
                role="rowheader"
                variant={isWide ? 'small' : 'caption'}
                color="muted"
                style={isWide ? styles.wideRowLabel : styles.rowLabel}
              >
                {label}
              </Text>
              <Row gap="xs" align="flex-start" grow={isWide} style={styles.cells}>
                {requests.map((request) => (
                  <ComparisonCell
                    key={request.baker.id}
                    cell={createCell(request)}
                    bakerName={request.baker.businessName}
                    rowLabel={label}
                  />
                ))}
              </Row>
            </View>
          ))}
        </ScrollView>
        <Row align="flex-start" style={[styles.actions, isWide && styles.wideActions]}>
          {requests.map((request) => (
            <Stack key={request.baker.id} grow role="group" aria-label={request.baker.businessName}>
              <RequestAction request={request} />
            </Stack>
          ))}
        </Row>
      </Stack>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexGrow: 1 },
  header: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  baker: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
  },
  unreadCount: { position: 'absolute', top: -space.xs, right: -space.sm },
  body: { flex: 1, backgroundColor: colors.surface },
  rowLabel: { paddingHorizontal: space.lg, paddingVertical: 2, backgroundColor: colors.sunken },
  cells: { padding: space.sm },
  actions: {
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  wideTable: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  wideHeader: { paddingLeft: LABEL_COLUMN_WIDTH + space.sm, paddingTop: space.sm },
  wideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  wideRowLabel: { width: LABEL_COLUMN_WIDTH, paddingHorizontal: space.lg },
  wideActions: { paddingLeft: LABEL_COLUMN_WIDTH + space.sm },
}));
