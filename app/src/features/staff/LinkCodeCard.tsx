import { formatMoment, type LinkCode } from '@cake-market/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { serverUrl } from '../../platform/server';
import { shareText } from '../../platform/shareText';
import { toast } from '../../platform/toast';
import { ActionButton } from '../../ui/ActionButton';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { createLinkCode, useLinkCode } from './queries';
import { t } from './words';

function ActiveCode({ code, expiresAt }: LinkCode): ReactNode {
  const styles = useStyles();
  const time = formatMoment(expiresAt);

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    toast.success(t('code.copied'));
  }

  return (
    <Stack>
      <Stack gap="xs" style={styles.panel}>
        <Text variant="display" center selectable style={styles.code}>
          {code}
        </Text>
        <Text variant="small" color="muted" center>
          {t('code.expiry', { time })}
        </Text>
      </Stack>
      <ButtonRow>
        <Button kind="secondary" icon={Copy} label={t('code.copy')} onPress={copyCode} />
        <Button
          icon={Share2}
          label={t('code.share')}
          onPress={() => shareText(t('code.invitation', { url: serverUrl, code, time }))}
        />
      </ButtonRow>
    </Stack>
  );
}

export function LinkCodeCard(): ReactNode {
  const query = useLinkCode();
  return (
    <Card>
      <Section title={t('code.title')}>
        <Text color="muted">{t('code.instructions')}</Text>
        <Loaded query={query}>
          {({ linkCode }) => (
            <Stack gap="xs">
              {linkCode && <ActiveCode {...linkCode} />}
              <ActionButton
                kind={linkCode ? 'quiet' : 'primary'}
                small={linkCode !== null}
                label={t(linkCode ? 'code.replace' : 'code.create')}
                needsConnection
                action={createLinkCode}
              />
            </Stack>
          )}
        </Loaded>
      </Section>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { padding: space.lg, borderRadius: radius.md, backgroundColor: colors.sunken },
  code: { letterSpacing: 6 },
}));
