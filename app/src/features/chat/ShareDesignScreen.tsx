import { useAtom } from 'jotai';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../platform/queries';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen, SubmitButton } from '../../ui/Form';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useBaker } from '../bakers/queries';
import { isShareable, type DesignView } from '../designs/designView';
import { useDesigns } from '../designs/queries';
import { selectedDesignIdAtom } from '../designs/selection';
import { StarterList } from '../designs/StarterList';
import { useStartDesign } from '../designs/useStartDesign';
import { PausedBakerNotice } from '../schedule/PausedBakerNotice';
import { DesignPicker } from './DesignPicker';
import { enqueueMessage } from './messageOutbox';
import { getCachedConversation, openConversation } from './queries';
import { RequestFields, useRequestForm } from './RequestFields';
import { t } from './words';

function moveToFront(designs: DesignView[], designId: string | null): DesignView[] {
  return [
    ...designs.filter(({ id }) => id === designId),
    ...designs.filter(({ id }) => id !== designId),
  ];
}

function NoShareableDesigns({ bakerId }: { bakerId: string }): ReactNode {
  const startDesign = useStartDesign(bakerId);
  return (
    <>
      <EmptyState icon={Cake} title={t('share.empty.title')} body={t('share.empty.body')}>
        <Button label={t('share.startDesign')} onPress={() => startDesign()} />
      </EmptyState>
      <StarterList bakerId={bakerId} />
    </>
  );
}

export function ShareDesignScreen({ route, navigation }: ScreenProps<'ShareDesign'>): ReactNode {
  const { bakerId, conversationId: sourceId } = route.params;
  const { data: baker } = useBaker(bakerId);
  const designsQuery = useDesigns();
  const [lastSelectedId, setLastSelectedId] = useAtom(selectedDesignIdAtom);
  const source = sourceId ? getCachedConversation(sourceId) : undefined;
  const defaultId = source?.design?.designId ?? lastSelectedId;
  const [selectedId, setSelectedId] = useState(defaultId);
  const designs = moveToFront(designsQuery.data?.filter(isShareable) ?? [], defaultId);
  const design = designs.find(({ id }) => id === selectedId) ?? designs[0];

  function showChat(conversationId: string): void {
    if (sourceId) navigation.goBack();
    else navigation.replace('Chat', { conversationId });
  }

  const askQuestion = useAction(async () => showChat(await openConversation(bakerId)));
  const form = useRequestForm(bakerId, source, async (details) => {
    if (!design) return;
    const { id: designId, cake, preview, status } = design;
    // A draft may not be on the server yet. The general conversation adopts it on delivery.
    const conversationId =
      sourceId ?? (await openConversation(bakerId, status === 'draft' ? undefined : designId));
    enqueueMessage(conversationId, {
      ...details,
      type: 'design',
      designId,
      design: { cake, preview },
    });
    showChat(conversationId);
    setLastSelectedId(designId);
  });

  const footer = (
    <>
      {design && !baker?.isPaused && (
        <SubmitButton form={form} label={t('share.submit')} needsConnection={!sourceId} />
      )}
      {!sourceId && (
        <Button
          kind="quiet"
          small
          needsConnection
          label={t('share.askQuestion')}
          busy={askQuestion.isPending}
          onPress={askQuestion.mutate}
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
      submitLabel={t('share.submit')}
      footer={footer}
    >
      {design ? (
        <>
          <DesignPicker
            designs={designs}
            selectedId={design.id}
            onSelect={setSelectedId}
            onEndReached={() =>
              designsQuery.hasNextPage && void designsQuery.fetchNextPage({ cancelRefetch: false })
            }
          />
          <RequestFields form={form} bakerId={bakerId} />
        </>
      ) : (
        <Loaded query={designsQuery}>{() => <NoShareableDesigns bakerId={bakerId} />}</Loaded>
      )}
    </FormScreen>
  );
}
