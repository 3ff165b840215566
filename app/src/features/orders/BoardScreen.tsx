import type { OrderCount, OrderStatus } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles, useIsWide } from '../../ui/theme';
import { CalendarButton } from '../schedule/CalendarScreen';
import { ScheduleOverview } from '../schedule/ScheduleOverview';
import { BoardCard } from './BoardCard';
import { useOrderCounts, useOrders } from './queries';
import { t } from './words';

/** The statuses in which an order is waiting for the baker. Their columns come first. */
const actionableStatuses: OrderStatus[] = ['confirmed', 'baking', 'ready'];
const columnStatuses: OrderStatus[] = [
  ...actionableStatuses,
  'picked_up',
  'pending_payment',
  'delivered',
  'cancelled',
];

const COLUMN_WIDTH = 316;
const CALENDAR_PANE_WIDTH = 372;
/** Fits the sidebar, the three actionable columns and the calendar pane. */
const MIN_WIDTH_WITH_CALENDAR = 1580;

function sortColumns(counts: OrderCount[]): OrderCount[] {
  return columnStatuses.flatMap((status) => counts.filter((column) => column.status === status));
}

function getInitialStatus(columns: OrderCount[]): OrderStatus {
  const actionableColumns = columns.filter(({ status }) => actionableStatuses.includes(status));
  return actionableColumns.find(({ count }) => count > 0)?.status ?? 'confirmed';
}

function formatColumnTitle({ status, count }: OrderCount): string {
  return t('board.column', { status: t(`status.${status}`), count });
}

function ColumnList({ status }: { status: OrderStatus }): ReactNode {
  return (
    <PagedList
      query={useOrders({ status })}
      renderItem={(order) => <BoardCard order={order} />}
      empty={<EmptyState title={t('board.emptyColumn')} body={t(`board.emptyColumn.${status}`)} />}
    />
  );
}

function SingleColumnBoard({ columns }: { columns: OrderCount[] }): ReactNode {
  const styles = useStyles();
  const [selectedStatus, setSelectedStatus] = useState(() => getInitialStatus(columns));
  return (
    <>
      <View role="radiogroup" aria-label={t('board.columns')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {columns.map((column) => (
            <Chip
              key={column.status}
              label={formatColumnTitle(column)}
              selected={column.status === selectedStatus}
              onPress={() => setSelectedStatus(column.status)}
            />
          ))}
        </ScrollView>
      </View>
      <ColumnList key={selectedStatus} status={selectedStatus} />
    </>
  );
}

function MultiColumnBoard({ columns }: { columns: OrderCount[] }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal contentContainerStyle={styles.columns}>
      {columns.map((column) => (
        <View key={column.status} style={styles.column}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.columnTitle}>
            {formatColumnTitle(column)}
          </Text>
          <ColumnList status={column.status} />
        </View>
      ))}
    </ScrollView>
  );
}

function EmptyBoard(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon={ClipboardList} title={t('list.empty.title')} body={t('board.empty.body')}>
      <Button
        label={t('board.empty.action')}
        onPress={() => navigation.navigate('Home', { screen: 'Inbox' })}
      />
    </EmptyState>
  );
}

export function BoardScreen(): ReactNode {
  const styles = useStyles();
  const countsQuery = useOrderCounts();
  const isWide = useIsWide();
  const Board = isWide ? MultiColumnBoard : SingleColumnBoard;
  const { width } = useWindowDimensions();
  const [isCalendarOpen, setIsCalendarOpen] = useState(width >= MIN_WIDTH_WITH_CALENDAR);
  const calendarToggle = (
    <Button
      small
      kind="secondary"
      icon={CalendarDays}
      label={t(isCalendarOpen ? 'board.hideCalendar' : 'board.showCalendar')}
      onPress={() => setIsCalendarOpen(!isCalendarOpen)}
    />
  );
  return (
    <Screen title={t('orders')} fixed wide actions={isWide ? calendarToggle : <CalendarButton />}>
      <View style={styles.panes}>
        <View style={styles.boardPane}>
          <Loaded query={countsQuery}>
            {({ items }) =>
              items.some(({ count }) => count > 0) ? (
                <Board columns={sortColumns(items)} />
              ) : (
                <EmptyBoard />
              )
            }
          </Loaded>
        </View>
        {isWide && isCalendarOpen && (
          <ScrollView style={styles.calendarPane} contentContainerStyle={styles.calendarContent}>
            <ScheduleOverview isPane />
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  boardPane: { flex: 1 },
  calendarPane: { flexGrow: 0, width: CALENDAR_PANE_WIDTH },
  calendarContent: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  columns: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  column: {
    width: COLUMN_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.backdrop,
  },
  columnTitle: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
}));
