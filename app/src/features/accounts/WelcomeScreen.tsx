import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t } from './words';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  return (
    <Screen title={t('brand')}>
      <Stack align="center" justify="center" style={{ flexGrow: 1 }}>
        <Text variant="display" center>
          {t('welcome.title')}
        </Text>
        <Text color="muted" center>
          {t('welcome.body')}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button label={t('welcome.start')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          kind="quiet"
          label={t('welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
    </Screen>
  );
}
