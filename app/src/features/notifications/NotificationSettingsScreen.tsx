import { noticeGroups, type NoticeGroup } from '@cake-market/contract';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useOnline } from '../../platform/connection';
import { useUser } from '../../platform/currentUser';
import { useAction } from '../../platform/mutations';
import { useSite } from '../../platform/useSite';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { groupIcons } from './groupIcons';
import { updateNotificationSettings, useNotificationSettings } from './queries';
import { pushPermissionAtom, requestPushPermission } from './usePush';
import { t } from './words';

/** A rider has no chats or quotes. */
const riderGroups: NoticeGroup[] = ['orders', 'reminders'];

function PermissionNotice(): ReactNode {
  const features = useSite()?.features;
  const devicePermission = useAtomValue(pushPermissionAtom);
  const permission = features?.push === false ? 'unsupported' : devicePermission;
  const emailDeliveryKey = useUser().emailConfirmed ? 'delivery.email' : 'delivery.none';
  const title = t(`permission.${permission}`);
  if (permission === 'granted') {
    return <Notice tone="success" icon={Bell} title={title} text={t('delivery.push')} />;
  }
  return (
    <Notice
      tone={permission === 'unsupported' ? 'neutral' : 'warning'}
      title={title}
      text={t(features?.mail === false ? 'delivery.appOnly' : emailDeliveryKey)}
    >
      {permission !== 'unsupported' && <EnablePushButton isBlocked={permission === 'blocked'} />}
    </Notice>
  );
}

function EnablePushButton({ isBlocked }: { isBlocked: boolean }): ReactNode {
  if (isBlocked) {
    return (
      <Button small label={t('permission.openSettings')} onPress={() => Linking.openSettings()} />
    );
  }
  return <Button small label={t('permission.request')} onPress={requestPushPermission} />;
}

function GroupToggle({ group, isEnabled }: { group: NoticeGroup; isEnabled: boolean }): ReactNode {
  const isOnline = useOnline();
  const update = useAction((value: boolean) => updateNotificationSettings({ [group]: value }));
  return (
    <SwitchRow
      icon={groupIcons[group]}
      label={t(`group.${group}`)}
      detail={t(`group.${group}.detail`)}
      isOn={update.isPending ? update.variables : isEnabled}
      disabled={!isOnline}
      onChange={update.mutate}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const query = useNotificationSettings();
  const groups = useUser().role === 'delivery' ? riderGroups : noticeGroups;
  return (
    <Screen title={t('settings.title')}>
      <PermissionNotice />
      <Loaded query={query}>
        {(settings) => (
          <Section title={t('settings.groups')}>
            <Card flush>
              {groups.map((group) => (
                <GroupToggle key={group} group={group} isEnabled={settings[group]} />
              ))}
            </Card>
            <Text variant="small" color="muted">
              {t('settings.note')}
            </Text>
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
