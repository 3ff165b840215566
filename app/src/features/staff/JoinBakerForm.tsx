import { displayName, JoinRequest } from '@cake-market/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from '../../platform/toast';
import { EmptyState } from '../../ui/EmptyState';
import { Field, SubmitButton } from '../../ui/Form';
import { Stack } from '../../ui/layout';
import { useForm } from '../../ui/useForm';
import { joinBaker } from './queries';
import { t } from './words';

export function JoinBakerForm({ onJoined }: { onJoined?: () => void }): ReactNode {
  const form = useForm(JoinRequest, { code: '' }, async (request) => {
    const baker = await joinBaker(request);
    toast.success(t('join.success', { name: displayName(baker.name) }));
    onJoined?.();
  });
  return (
    <Stack style={styles.form}>
      <Field
        form={form}
        name="code"
        label={t('join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('join.submit')} />
    </Stack>
  );
}

/** The empty state of a rider who has no baker. */
export function JoinBakerPrompt(): ReactNode {
  return (
    <EmptyState icon={Store} title={t('join.title')} body={t('join.body')}>
      <JoinBakerForm />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ form: { alignSelf: 'stretch' } });
