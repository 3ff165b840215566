import { formatPhone } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Bike from 'lucide-react-native/icons/bike';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Columns, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PictureRow } from '../../ui/PictureRow';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { AboutRow } from '../about/AboutLinks';
import { LanguageRow } from '../language/LanguagePicker';
import { PendingDeletionNotice } from '../privacy/PendingDeletionNotice';
import { BlockedUsersLink } from '../support/BlockedUsersScreen';
import { ConfirmEmailInvite } from './ConfirmEmailInvite';
import { SignOutButton } from './SignOutButton';
import { t } from './words';

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { name, phone, email, role, hasPassword } = useUser();
  const overview = (
    <>
      <PictureRow picture={<Avatar name={name} size={64} />}>
        <Stack gap="xs">
          <Text variant="title">{name}</Text>
          <Tag label={t(`role.${role}`)} />
        </Stack>
      </PictureRow>
      <PendingDeletionNotice />
      <ConfirmEmailInvite />
      {role === 'baker' && (
        <Card flush>
          <ListRow
            icon={Wallet}
            title={t('earnings')}
            onPress={() => navigation.navigate('Earnings')}
          />
          <ListRow icon={Bike} title={t('riders')} onPress={() => navigation.navigate('Riders')} />
        </Card>
      )}
      {role === 'delivery' && (
        <Card flush>
          <ListRow
            icon={Store}
            title={t('myBakers')}
            onPress={() => navigation.navigate('MyBakers')}
          />
        </Card>
      )}
      <Card flush>
        <ListRow
          icon={UserRound}
          title={t('details.title')}
          detail={formatPhone(phone ?? '')}
          onPress={() => navigation.navigate('EditDetails')}
        />
        <ListRow
          icon={Mail}
          title={t('email.title')}
          detail={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon={KeyRound}
          title={t(hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigation.navigate('Password')}
        />
      </Card>
    </>
  );
  const settings = (
    <>
      <Card flush>
        <LanguageRow />
        <ListRow
          icon={Bell}
          title={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {role !== 'delivery' && <BlockedUsersLink />}
        <ListRow
          icon={Shield}
          title={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <AboutRow />
      </Card>
      <Stack gap="xs">
        <SignOutButton kind="secondary" />
        <SignOutButton kind="quiet" everywhere />
      </Stack>
    </>
  );
  return (
    <Screen wide title={t('account.title')}>
      <Columns start={overview} end={settings} />
    </Screen>
  );
}
