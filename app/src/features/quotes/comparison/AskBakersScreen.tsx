import { describeProblem, MAX_BAKERS_PER_REQUEST } from '@cake-market/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EmptyState } from '../../../ui/EmptyState';
import { FormScreen, SubmitButton } from '../../../ui/Form';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useBakerSelection, type SelectedBaker } from '../../bakers/search/useBakerSelection';
import { DesignChoice, useDesignChoice } from '../../chat/DesignChoice';
import { enqueueDesignRequest } from '../../chat/designRequests';
import { RequestFields, useRequestForm } from '../../chat/RequestFields';
import { useRequestProblems } from '../../schedule/useRequestProblems';
import { openAvailableConversations, unavailableBakersAtom } from './unavailableBakers';
import { t } from './words';

interface AskBakersFormProps {
  bakers: SelectedBaker[];
  onSent: () => void;
}

function AskBakersForm({ bakers, onSent }: AskBakersFormProps): ReactNode {
  const navigation = useNavigation();
  const bakerIds = bakers.map(({ id }) => id);
  const listProblems = useRequestProblems(bakerIds);
  const designChoice = useDesignChoice();
  const design = designChoice.selectedDesign;
  const setUnavailableBakers = useSetAtom(unavailableBakersAtom);

  const form = useRequestForm(bakerIds, undefined, async (details) => {
    if (!design) return;
    const problems = listProblems(details.requestedDeliveryAt);
    const recipients = bakers.filter((_, index) => !problems[index]);
    // Nothing is queued until every chat is open, so that a retry sends no request twice.
    const { conversationIds, unavailableBakers } = await openAvailableConversations(
      recipients,
      design,
    );
    setUnavailableBakers(unavailableBakers);
    for (const id of conversationIds) enqueueDesignRequest(id, design, details);
    navigation.dispatch(StackActions.replace('CompareQuotes', { designId: design.id }));
    onSent();
  });

  const windowProblems = listProblems(useWatch({ control: form.control, name: 'deliveryAt' }));
  const availableBakers = bakers.filter((_, index) => !windowProblems[index]);
  const names = availableBakers.map(({ businessName }) => businessName).join(', ');
  const footer = design && (
    <>
      {bakers.map(({ id, businessName: name }, index) => {
        const problem = windowProblems[index];
        return (
          problem && (
            <Notice
              key={id}
              tone="warning"
              title={t('ask.skipped', { name })}
              text={describeProblem(problem)}
            />
          )
        );
      })}
      <SubmitButton form={form} label={t('ask.submit')} />
    </>
  );

  return (
    <FormScreen form={form} title={t('ask.title')} footer={footer}>
      {names ? (
        <Notice icon={Lock} title={t('ask.recipients', { names })} text={t('ask.privacy')} />
      ) : null}
      <DesignChoice state={designChoice} />
      {design && <RequestFields form={form} bakerIds={bakerIds} />}
    </FormScreen>
  );
}

export function AskBakersScreen(): ReactNode {
  const [selectedBakers, setSelectedBakers] = useBakerSelection();
  // Captured on mount, because sending clears the selection while this screen is still visible.
  const [bakers] = useState(selectedBakers);
  if (bakers.length) return <AskBakersForm bakers={bakers} onSent={() => setSelectedBakers([])} />;
  const body = t('empty.body', { max: MAX_BAKERS_PER_REQUEST });
  return (
    <Screen title={t('ask.title')}>
      <EmptyState icon={Store} title={t('ask.empty')} body={body} />
    </Screen>
  );
}
