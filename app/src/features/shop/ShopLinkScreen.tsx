import type { ShopLink } from '@cake-market/contract';
import { toByteArray } from 'base64-js';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { exportFile } from '../../platform/exportFile';
import { useAction } from '../../platform/mutations';
import { shareText } from '../../platform/shareText';
import { toast } from '../../platform/toast';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Picture } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useBakery } from '../bakers/queries';
import { markShopLinkShared, useShopLink } from './queries';
import { t } from './words';

function ShareActions({ slug, url, qrPngBase64, isShared }: ShopLink): ReactNode {
  const sharing = useAction(async (distributeLink: () => Promise<void>) => {
    await distributeLink();
    // Sharing works offline. A failure here only leaves the checklist step incomplete.
    if (!isShared) await markShopLinkShared().catch(() => undefined);
  });

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    toast.success(t('link.copied'));
  }

  function shareLink(): Promise<void> {
    return shareText(t('link.message', { url }));
  }

  function saveQrCode(): Promise<void> {
    const content = new Uint8Array(toByteArray(qrPngBase64));
    return exportFile({ fileName: `${slug}-qr.png`, mimeType: 'image/png', content });
  }

  return (
    <>
      <ButtonRow>
        <Button
          kind="secondary"
          icon={Copy}
          label={t('link.copy')}
          onPress={() => sharing.mutate(copyLink)}
        />
        <Button icon={Share2} label={t('link.share')} onPress={() => sharing.mutate(shareLink)} />
      </ButtonRow>
      <Button
        small
        kind="quiet"
        icon={Download}
        label={t('link.saveQr')}
        onPress={() => sharing.mutate(saveQrCode)}
      />
    </>
  );
}

export function ShopLinkScreen(): ReactNode {
  const query = useShopLink();
  const businessName = useBakery().data?.businessName;
  return (
    <Screen title={t('link.title')} footer={query.data && <ShareActions {...query.data} />}>
      <Loaded query={query}>
        {({ url, qrPngBase64 }) => (
          <>
            <Text color="muted">{t('link.help')}</Text>
            <Card>
              <Text variant="title" center>
                {businessName}
              </Text>
              <Picture
                image={`data:image/png;base64,${qrPngBase64}`}
                description={t('link.qrCode')}
                style={styles.qrCode}
              />
              <Text variant="strong" center selectable>
                {url}
              </Text>
            </Card>
            <Text variant="small" color="muted" center>
              {t('link.stable')}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: 240, height: 240, alignSelf: 'center', borderRadius: radius.md },
});
