import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useBakery } from '../bakers/queries';
import { useConversation } from '../chat/queries';
import { useQuote } from './queries';
import { SendQuoteForm } from './SendQuoteForm';
import { t } from './words';

export function SendQuoteScreen({ route }: ScreenProps<'SendQuote'>): ReactNode {
  const conversationQuery = useConversation(route.params.conversationId);
  const conversation = conversationQuery.data;
  const previousQuoteId = conversation?.latestQuoteId ?? null;
  const previousQuoteQuery = useQuote(previousQuoteId);
  const bakeryQuery = useBakery();

  const queries = [
    conversationQuery,
    bakeryQuery,
    ...(previousQuoteId ? [previousQuoteQuery] : []),
  ];
  const pendingQuery = queries.find(({ data }) => data === undefined);
  if (pendingQuery || !conversation?.design) {
    return (
      <Screen wide title={t('send')}>
        <Loaded<unknown> query={pendingQuery ?? conversationQuery}>
          {() => (
            <EmptyState
              icon={Cake}
              title={t('form.noDesign.title')}
              body={t('form.noDesign.body')}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const { design } = conversation;
  const basePrice = bakeryQuery.data?.basePrices.find(({ size }) => size === design.cake.size);
  return (
    <SendQuoteForm
      conversation={conversation}
      design={design}
      basePriceMinor={basePrice?.priceMinor}
      previousQuote={previousQuoteQuery.data}
    />
  );
}
