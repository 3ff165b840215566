import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { confirm } from './confirm';
import type { Form } from './useForm';
import { t } from './words';

/** Asks for confirmation before the screen is removed while `form` has unsaved input. */
export function useLeaveGuard<Values extends FieldValues>(form: Form<Values>): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    void confirm({
      title: t('leave.title'),
      body: t('leave.body'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      danger: true,
    }).then((shouldDiscard) => shouldDiscard && navigation.dispatch(data.action));
  });
}
