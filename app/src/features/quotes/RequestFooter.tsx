import { describeProblem, type Conversation } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Notice } from '../../ui/Notice';
import { useDesign } from '../designs/queries';
import { CompareQuotesButton } from './comparison/CompareQuotesButton';
import { RequestActions } from './RequestActions';
import { RequestFreshQuoteButton } from './RequestFreshQuoteButton';
import { t } from './words';

interface CustomerFooterProps {
  conversation: Conversation;
  designId: string;
}

function CustomerFooter({ conversation, designId }: CustomerFooterProps): ReactNode {
  const { data: design } = useDesign(designId);
  return (
    <>
      {conversation.requestStatus === 'closed' && (
        <Notice text={t('closedRequest')}>
          {design?.status !== 'ordered' && (
            <RequestFreshQuoteButton isInChat conversationId={conversation.id} />
          )}
        </Notice>
      )}
      <CompareQuotesButton design={design?.saved} />
    </>
  );
}

/** The state and actions of a chat's request, above the composer. */
export function RequestFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const { role } = useUser();
  const { id, design, requestStatus } = conversation;
  if (!design) return null;
  if (role === 'customer')
    return <CustomerFooter conversation={conversation} designId={design.designId} />;
  if (requestStatus === 'closed')
    return <Notice text={describeProblem({ code: 'request_closed' })} />;
  return requestStatus === 'pending' && <RequestActions conversationId={id} />;
}
