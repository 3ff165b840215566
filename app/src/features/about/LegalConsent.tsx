import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLegalLinks } from './useLegalLinks';
import { t } from './words';

export function LegalConsent(): ReactNode {
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <Stack gap="none">
      <Text variant="small" color="muted" center>
        {t('consent')}
      </Text>
      <Row gap="none" justify="center" wrap>
        {links.map(({ label, url }) => (
          <Button
            key={label}
            kind="quiet"
            small
            label={label}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Row>
    </Stack>
  );
}
