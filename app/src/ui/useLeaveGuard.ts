import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { confirm } from './confirm';
import type { Form } from './useForm';
import { t } from './words';

/** Asks for confirmation before the screen is removed while `form` has unsaved input. */
export function useLeaveGuard<Values extends FieldValues>(form: Form<Values>): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const hasUnsavedInput = isDirty && !isSubmitting;

  // The navigator does not see a reload or a closing tab, so the browser shows its own prompt.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedInput) return undefined;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return (): void => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedInput]);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirm({
      title: t('leave.title'),
      body: t('leave.body'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      danger: true,
    }).then((shouldDiscard) => shouldDiscard && navigation.dispatch(data.action));
  });
}
