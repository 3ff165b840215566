import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useIsWide } from '../../ui/theme';
import { AboutButton } from '../about/AboutLinks';
import { LanguageButton } from '../language/LanguagePicker';
import { WelcomeIllustration } from './WelcomeIllustration';
import { t } from './words';

/** Height reserved for the header, the text, the buttons and the safe areas. */
const RESERVED_HEIGHT = 410;
const WIDE_RESERVED_HEIGHT = 270;
const ILLUSTRATION_SIZE = { min: 200, max: 520 };

const steps = ['design', 'quote', 'track'] as const;

function clampIllustrationSize(width: number, height: number): number {
  return Math.max(Math.min(width, height, ILLUSTRATION_SIZE.max), ILLUSTRATION_SIZE.min);
}

function EntryButtons(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Button label={t('welcome.start')} onPress={() => navigation.navigate('SignUp')} />
      <Button
        kind="quiet"
        label={t('welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

function NarrowContent(): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const availableHeight = height - RESERVED_HEIGHT * fontScale;
  const illustrationSize = clampIllustrationSize(width - 2 * space.lg, availableHeight);
  return (
    <>
      <Stack gap="xl" align="center" justify="center" style={styles.hero}>
        <WelcomeIllustration size={illustrationSize} />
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
        <EntryButtons />
      </Stack>
    </>
  );
}

function WideContent(): ReactNode {
  const { width, height } = useWindowDimensions();
  const illustrationSize = clampIllustrationSize(width * 0.42, height - WIDE_RESERVED_HEIGHT);
  return (
    <Stack gap="xxl" justify="center" style={styles.hero}>
      <Row gap="xxl">
        <Stack gap="xl" grow>
          <Text variant="hero">{t('welcome.title')}</Text>
          <Text color="muted">{t('welcome.body')}</Text>
          <ButtonRow style={styles.wideActions}>
            <EntryButtons />
          </ButtonRow>
        </Stack>
        <WelcomeIllustration size={illustrationSize} />
      </Row>
      <Row gap="lg" align="stretch">
        {steps.map((step, index) => (
          <Card key={step} style={styles.step}>
            <Text variant="display" color="accent">
              {index + 1}
            </Text>
            <Stack gap="xs" grow>
              <Text variant="heading">{t(`welcome.${step}.title`)}</Text>
              <Text variant="small" color="muted">
                {t(`welcome.${step}.body`)}
              </Text>
            </Stack>
          </Card>
        ))}
      </Row>
    </Stack>
  );
}

export function WelcomeScreen(): ReactNode {
  const isWide = useIsWide();
  return (
    <Screen
      wide
      title={t('brand')}
      actions={
        <>
          <LanguageButton />
          <AboutButton />
        </>
      }
    >
      {isWide ? <WideContent /> : <NarrowContent />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  tagline: { maxWidth: 300, alignSelf: 'center' },
  actions: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  wideActions: { maxWidth: 480 },
  step: { flex: 1, flexDirection: 'row', gap: space.lg },
});
