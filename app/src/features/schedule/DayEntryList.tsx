import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { BoardCard } from '../orders/BoardCard';
import { OrderStatusTag } from '../orders/OrderStatusTag';
import { VegMarkTag } from '../quotes/foodSafety/VegSymbol';
import { isMarketOrder, type DayEntry } from './dayEntries';
import { formatSizeAndWeight } from './format';
import { OutsideOrderCard } from './OutsideOrderCard';
import { t } from './words';

function EntryCard({ entry }: { entry: DayEntry }): ReactNode {
  if (!isMarketOrder(entry)) return <OutsideOrderCard order={entry} />;
  const { design, weightKg } = entry;
  const statusRow = (
    <Row wrap>
      <OrderStatusTag order={entry} />
      {entry.vegMark && <VegMarkTag vegMark={entry.vegMark} />}
      {design && <Text variant="label">{formatSizeAndWeight(design.cake, weightKg)}</Text>}
    </Row>
  );
  return <BoardCard order={entry} statusRow={statusRow} />;
}

interface DayEntryListProps {
  entries: DayEntry[];
  columnCount: number;
}

export function DayEntryList({ entries, columnCount }: DayEntryListProps): ReactNode {
  if (!entries.length) {
    return (
      <EmptyState icon={CalendarDays} title={t('day.empty.title')} body={t('day.empty.body')} />
    );
  }
  return (
    <Grid columnCount={columnCount}>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Grid>
  );
}
