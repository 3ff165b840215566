import { formatPhone, type Address, type User } from '@cake-market/contract';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceRow } from '../../ui/Choice';
import { Field } from '../../ui/Form';
import { Section } from '../../ui/layout';
import type { Form } from '../../ui/useForm';
import { t } from './words';

type Recipient = Pick<Address, 'recipientName' | 'recipientPhone'>;

export function toRecipient({ name, phone }: User): Recipient {
  return { recipientName: name ?? '', recipientPhone: phone ? formatPhone(phone) : '' };
}

interface RecipientFieldsProps {
  form: Form<Address>;
  buyer: Recipient;
}

export function RecipientFields({ form, buyer }: RecipientFieldsProps): ReactNode {
  const { field: surpriseField } = useController({ control: form.control, name: 'isSurprise' });
  const isSurprise = Boolean(surpriseField.value);
  const [isGift, setIsGift] = useState(
    isSurprise || form.getValues('recipientName') !== buyer.recipientName,
  );

  /** Clears or restores the buyer's details. Any other value that was typed is kept. */
  function toggleGift(): void {
    const willBeGift = !isGift;
    for (const name of ['recipientName', 'recipientPhone'] as const) {
      const value = form.getValues(name);
      if (willBeGift && value === buyer[name]) form.setValue(name, '');
      if (!willBeGift && value === '') form.setValue(name, buyer[name]);
    }
    surpriseField.onChange(false);
    setIsGift(willBeGift);
  }

  return (
    <Section title={t('recipient.title')}>
      <ChoiceRow
        role="checkbox"
        icon={Gift}
        label={t('recipient.gift')}
        detail={t('recipient.giftDetail')}
        selected={isGift}
        onPress={toggleGift}
      />
      {isGift && (
        <ChoiceRow
          role="checkbox"
          icon={PartyPopper}
          label={t('recipient.surprise')}
          detail={t('recipient.surpriseDetail')}
          selected={isSurprise}
          onPress={() => surpriseField.onChange(!isSurprise)}
        />
      )}
      <Field form={form} name="recipientName" kind="name" label={t('recipient.name')} />
      <Field form={form} name="recipientPhone" kind="phone" label={t('recipient.phone')} />
    </Section>
  );
}
