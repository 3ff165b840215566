import {
  formatCakeTitle,
  formatMoment,
  formatRupees,
  formatShortPlaceName,
  formatWindow,
  type Conversation,
  type Quote,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { CakePicture } from '../../ui/CakePicture';
import { DetailRow } from '../../ui/DetailRow';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, themedStyles, type Tone } from '../../ui/theme';
import { useBaker } from '../bakers/queries';
import { DesignDetailsButton } from '../chat/DesignDetailsButton';
import { PreviewDisclaimer } from '../designs/PreviewDisclaimer';
import { PaymentsOffNotice } from './PaymentsOffNotice';
import { useQuote } from './queries';
import { QuoteActions, type QuoteProps } from './QuoteActions';
import { QuotedCake } from './QuotedCake';
import { t } from './words';

const statusTones: Record<Quote['status'], Tone> = {
  open: 'accent',
  accepted: 'success',
  declined: 'neutral',
  expired: 'neutral',
  withdrawn: 'neutral',
  closed: 'neutral',
};

function PriceBreakdown({ quote }: { quote: Quote }): ReactNode {
  const styles = useStyles();
  const { priceMinor, deliveryFeeMinor, totalMinor, status } = quote;
  const isVoid = status !== 'open' && status !== 'accepted';
  return (
    <Stack gap="xs" style={styles.breakdown}>
      <DetailRow label={t('price')} value={formatRupees(priceMinor)} />
      {!quote.isCollection && (
        <DetailRow
          label={t('fee')}
          value={deliveryFeeMinor ? formatRupees(deliveryFeeMinor) : t('noFee')}
        />
      )}
      <Row wrap justify="space-between">
        <Text variant="strong">{t('total')}</Text>
        <Text variant="title" style={isVoid && styles.voidTotal}>
          {formatRupees(totalMinor)}
        </Text>
      </Row>
    </Stack>
  );
}

/** Shows the baker's public locality, because her address is private until baking starts. */
function CollectionLocalityRow({ conversation }: { conversation: Conversation }): ReactNode {
  const user = useUser();
  const { data: baker } = useBaker(user.role === 'baker' ? user.id : conversation.other.id);
  if (!baker) return null;
  return (
    <DetailRow label={t('collection.locality')} value={formatShortPlaceName(baker.locality.name)} />
  );
}

function QuoteDetails({ quote, conversation }: QuoteProps): ReactNode {
  const { design, isCollection, locality, status } = quote;
  const isOpen = status === 'open';
  return (
    <Stack gap="sm">
      <Row gap="md">
        <CakePicture design={design} size={52} />
        <Stack gap="none" grow>
          <Row wrap justify="space-between">
            <Text variant="heading">{t('quote')}</Text>
            <Tag tone={statusTones[status]} label={t(`status.${status}`)} />
          </Row>
          {design && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {formatCakeTitle(design.cake)}
            </Text>
          )}
        </Stack>
      </Row>
      {design?.preview && <PreviewDisclaimer />}
      <QuotedCake quote={quote} />
      <Stack gap="xs">
        <DetailRow
          label={t(isCollection ? 'collection' : 'delivery')}
          value={formatWindow(quote.deliveryAt)}
        />
        {isCollection && <CollectionLocalityRow conversation={conversation} />}
        {locality && (
          <DetailRow label={t('locality')} value={formatShortPlaceName(locality.name)} />
        )}
      </Stack>
      {isCollection && <Tag tone="warning" label={t('collection.note')} />}
      <PriceBreakdown quote={quote} />
      {isOpen && design && design.id !== conversation.design?.id && (
        <Notice tone="warning" text={t('outdatedDesign')}>
          <DesignDetailsButton design={design} />
        </Notice>
      )}
      {isOpen && (
        <Text variant="small" color="muted">
          {t('deadline', { time: formatMoment(quote.expiresAt) })}
        </Text>
      )}
      {isOpen && <PaymentsOffNotice />}
      <QuoteActions quote={quote} conversation={conversation} />
    </Stack>
  );
}

interface QuoteCardProps {
  quoteId: string;
  conversation: Conversation;
}

export function QuoteCard({ quoteId, conversation }: QuoteCardProps): ReactNode {
  const query = useQuote(quoteId);
  return (
    <Loaded query={query}>
      {(quote) => <QuoteDetails quote={quote} conversation={conversation} />}
    </Loaded>
  );
}

const useStyles = themedStyles((colors) => ({
  breakdown: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  voidTotal: { color: colors.muted, textDecorationLine: 'line-through' },
}));
