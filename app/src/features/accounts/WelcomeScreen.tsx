import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { AboutButton } from '../about/AboutLinks';
import { LanguageButton } from '../language/LanguagePicker';
import { WelcomeIllustration } from './WelcomeIllustration';
import { t } from './words';

/** Height reserved for the header, the text, the buttons and the safe areas. */
const RESERVED_HEIGHT = 410;
const ILLUSTRATION_SIZE = { min: 200, max: 520 };

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(
    width - 2 * space.lg,
    height - RESERVED_HEIGHT,
    ILLUSTRATION_SIZE.max,
  );
  return (
    <Screen
      title={t('brand')}
      actions={
        <>
          <LanguageButton />
          <AboutButton />
        </>
      }
    >
      <Stack gap="xl" align="center" justify="center" style={styles.hero}>
        <WelcomeIllustration size={Math.max(availableSize, ILLUSTRATION_SIZE.min)} />
        <Stack gap="sm">
          <Text variant="display" center>
            {t('welcome.title')}
          </Text>
          <Text color="muted" center style={styles.tagline}>
            {t('welcome.body')}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="sm" style={styles.actions}>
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

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  tagline: { maxWidth: 260, alignSelf: 'center' },
  actions: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
