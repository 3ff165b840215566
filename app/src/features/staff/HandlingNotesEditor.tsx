import {
  handlingInstructions,
  HandlingNotes,
  MAX_HANDLING_NOTE_LENGTH,
} from '@cake-market/contract';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { CheckboxChips } from '../../ui/ChipGroup';
import { Field, SubmitButton } from '../../ui/Form';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useForm, type Form } from '../../ui/useForm';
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

/** The form's state lives outside the sheet, so closing the sheet keeps unsaved input. */
function HandlingNotesForm({
  orderId,
  saved,
}: {
  orderId: string;
  saved: HandlingNotes;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm(HandlingNotes, saved, async (notes) => {
    await setHandlingNotes({ orderId, ...notes });
    setIsOpen(false);
  });

  return (
    <Card flush>
      <ListRow
        icon={Package}
        title={t('handling.title')}
        detail={formatHandlingNotes(saved) || t('handling.empty')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('handling.title')}
          onClose={() => setIsOpen(false)}
          footer={<SubmitButton form={form} label={t('handling.save')} />}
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
        </Sheet>
      )}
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
