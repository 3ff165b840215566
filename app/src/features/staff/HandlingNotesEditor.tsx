import {
  handlingInstructions,
  HandlingNotes,
  MAX_HANDLING_NOTE_LENGTH,
} from '@cake-market/contract';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { CheckboxChips } from '../../ui/ChipGroup';
import { Field } from '../../ui/Form';
import { FormSheet, useSheetForm } from '../../ui/FormSheet';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import type { Form } from '../../ui/useForm';
import { formatHandlingNotes } from './formatHandlingNotes';
import { setHandlingNotes, useDeliveryDetails } from './queries';
import { t } from './words';

function InstructionChips({ form }: { form: Form<HandlingNotes> }): ReactNode {
  const { field } = useController({ control: form.control, name: 'instructions' });

  return (
    <Row wrap>
      <CheckboxChips
        options={handlingInstructions}
        getLabel={(instruction) => t(`handling.${instruction}`)}
        value={field.value}
        onChange={field.onChange}
      />
    </Row>
  );
}

function HandlingNotesForm({
  orderId,
  saved,
}: {
  orderId: string;
  saved: HandlingNotes;
}): ReactNode {
  const form = useSheetForm(HandlingNotes, saved, (notes) =>
    setHandlingNotes({ orderId, ...notes }),
  );

  return (
    <Card flush>
      <ListRow
        icon={Package}
        title={t('handling.title')}
        detail={formatHandlingNotes(saved) || t('handling.empty')}
        onPress={form.openSheet}
      />
      <FormSheet
        form={form}
        title={t('handling.title')}
        submitButton={{ label: t('handling.save') }}
      >
        <InstructionChips form={form} />
        <Field
          form={form}
          name="note"
          label={t('handling.note')}
          limit={MAX_HANDLING_NOTE_LENGTH}
          optional
          multiline
        />
      </FormSheet>
    </Card>
  );
}

export function HandlingNotesEditor({ orderId }: { orderId: string }): ReactNode {
  const handling = useDeliveryDetails(orderId).data?.handling;
  if (!handling) return null;
  // The key resets the form whenever the saved notes change.
  return (
    <HandlingNotesForm
      key={JSON.stringify([orderId, handling])}
      orderId={orderId}
      saved={handling}
    />
  );
}
