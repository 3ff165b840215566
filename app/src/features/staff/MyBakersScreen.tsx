import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { JoinBakerForm, JoinBakerPrompt } from './JoinBakerForm';
import { LinkCard } from './LinkCard';
import { useLinks } from './queries';
import { t } from './words';

function JoinAnotherBakerButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button icon={Plus} label={t('bakers.joinAnother')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('join.title')} onClose={closeSheet}>
          <JoinBakerForm onJoined={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

export function MyBakersScreen(): ReactNode {
  const bakers = useLinks();

  // Outside the list, which does not scroll a focused input above the keyboard.
  if (bakers.data?.length === 0) {
    return (
      <Screen title={t('bakers.title')}>
        <JoinBakerPrompt />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('bakers.title')}
      fixed
      footer={bakers.data?.length ? <JoinAnotherBakerButton /> : null}
    >
      <PagedList query={bakers} renderItem={(baker) => <LinkCard link={baker} />} empty={null} />
    </Screen>
  );
}
