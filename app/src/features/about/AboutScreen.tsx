import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSite } from '../../platform/useSite';
import { Card } from '../../ui/Card';
import { Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLegalLinks } from './useLegalLinks';
import { t } from './words';

const dataCredits = [
  { name: 'towns', url: 'https://www.geonames.org' },
  { name: 'licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { name: 'postOffices', url: undefined },
] as const;

function Detail({ label, value }: { label: string; value?: string | null }): ReactNode {
  if (!value) return null;
  return (
    <Stack gap="none">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}

export function AboutScreen(): ReactNode {
  const about = useSite()?.about;
  const legalLinks = useLegalLinks();
  return (
    <Screen title={t('title')}>
      <Text color="muted">{t('summary')}</Text>
      <Card>
        <Detail label={t('operator')} value={about?.operatorName} />
        <Detail label={t('grievance')} value={about?.grievanceContact} />
        <Detail label={t('version')} value={Constants.expoConfig?.version} />
      </Card>
      {legalLinks.length > 0 && (
        <Card flush>
          {legalLinks.map(({ label, url }) => (
            <ListRow
              key={label}
              icon={FileText}
              title={label}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Card>
      )}
      <Section title={t('credits.title')}>
        <Card flush>
          {dataCredits.map(({ name, url }) => (
            <ListRow
              key={name}
              title={t(`credits.${name}`)}
              detail={t(`credits.${name}Detail`)}
              onPress={url && ((): Promise<void> => Linking.openURL(url))}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
