import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { ActionButton } from '../../ui/ActionButton';
import { FormScreen, SubmitButton } from '../../ui/Form';
import { Screen } from '../../ui/Screen';
import { useBaker } from '../bakers/queries';
import { PaymentsOffNotice } from '../quotes/PaymentsOffNotice';
import { PausedBakerNotice } from '../schedule/PausedBakerNotice';
import { DesignChoice, useDesignChoice } from './DesignChoice';
import { enqueueDesignRequest, openDesignConversation } from './designRequests';
import { getCachedConversation, openConversation } from './queries';
import { RequestFields, useRequestForm } from './RequestFields';
import { t } from './words';

export function ShareDesignScreen({ route, navigation }: ScreenProps<'ShareDesign'>): ReactNode {
  const { bakerId, conversationId: sourceId } = route.params;
  const { data: baker } = useBaker(bakerId);
  const source = sourceId ? getCachedConversation(sourceId) : undefined;
  const designChoice = useDesignChoice(
    source?.requestStatus === 'closed' ? undefined : source?.design?.designId,
  );
  const design = designChoice.selectedDesign;

  function showChat(conversationId: string): void {
    if (sourceId) navigation.goBack();
    else navigation.replace('Chat', { conversationId });
  }

  const form = useRequestForm([bakerId], source, async (details) => {
    if (!design) return;
    const conversationId = sourceId ?? (await openDesignConversation(bakerId, design));
    enqueueDesignRequest(conversationId, design, details);
    showChat(conversationId);
  });

  const footer = (
    <>
      {design && !baker?.isPaused && (
        <SubmitButton form={form} label={t('share.submit')} needsConnection={!sourceId} />
      )}
      {!sourceId && (
        <ActionButton
          kind={baker?.isPaused ? 'primary' : 'quiet'}
          small={!baker?.isPaused}
          needsConnection
          label={t('share.askQuestion')}
          action={async () => showChat(await openConversation(bakerId))}
        />
      )}
    </>
  );

  if (baker?.isPaused) {
    return (
      <Screen title={baker.businessName} footer={!sourceId && footer}>
        <PausedBakerNotice />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('share.title')}
      subtitle={baker && t('share.subtitle', { name: baker.businessName })}
      footer={footer}
    >
      <PaymentsOffNotice />
      <DesignChoice state={designChoice} bakerId={bakerId} />
      {design && <RequestFields form={form} bakerIds={[bakerId]} />}
    </FormScreen>
  );
}
