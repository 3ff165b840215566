import { displayName, type Baker, type Conversation, type Party } from '@cake-market/contract';
import { useSetAtom } from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { useOptionalUser } from '../../platform/currentUser';
import { useAction } from '../../platform/mutations';
import { ListRow } from '../../ui/ListRow';
import { Menu, MenuItem } from '../../ui/Menu';
import { t as uiWords } from '../../ui/words';
import { isSelectingMessageAtom } from './MessageSelection';
import { setBlocked, useBlock } from './queries';
import { ReportMenuItem } from './ReportMenuItem';
import { useCanReport } from './useCanReport';
import { t } from './words';

function BlockMenuItem({ user }: { user: Party }): ReactNode {
  const isBlocked = useBlock(user.id).data?.isBlocked ?? false;
  const update = useAction(setBlocked);
  const title = t(isBlocked ? 'unblock.named' : 'block', { name: displayName(user.name) });
  if (!useOnline()) return <ListRow icon={Ban} title={title} detail={uiWords('needsConnection')} />;
  return (
    <MenuItem
      icon={Ban}
      title={title}
      detail={isBlocked ? undefined : t('block.detail')}
      onPress={() => update.mutate({ user, isBlocked: !isBlocked })}
    />
  );
}

export function ChatMenu({ conversation: { other } }: { conversation: Conversation }): ReactNode {
  const setIsSelecting = useSetAtom(isSelectingMessageAtom);
  const isErased = other.name === null;
  if (isErased) return null;
  return (
    <Menu title={t('menu.user')}>
      <MenuItem
        icon={MessageCircle}
        title={t('report.message')}
        onPress={() => setIsSelecting(true)}
      />
      <ReportMenuItem subjectType="profile" subjectId={other.id} />
      <BlockMenuItem user={other} />
    </Menu>
  );
}

export function BakerMenu({ baker: { id, businessName } }: { baker: Baker }): ReactNode {
  const viewer = useOptionalUser();
  const canReport = useCanReport();
  if (!canReport || viewer?.id === id) return null;
  return (
    <Menu title={t('menu.user')}>
      <ReportMenuItem subjectType="profile" subjectId={id} />
      {viewer?.role === 'customer' && <BlockMenuItem user={{ id, name: businessName }} />}
    </Menu>
  );
}
