import { formatAmount, OptionalPriceInput, sizes, type Bakery } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { toast } from '../../../platform/toast';
import { Field, FormScreen } from '../../../ui/Form';
import { FormLoader } from '../../../ui/FormLoader';
import { Text } from '../../../ui/Text';
import { useForm } from '../../../ui/useForm';
import { formatBaseServings } from '../format';
import { saveBasePrices, useBakery } from '../queries';
import { t } from '../words';

/** `prices[index]` is the price of `sizes[index]`. */
const PricesFormSchema = type({ prices: OptionalPriceInput.array() });

function toPriceTexts({ basePrices }: Bakery): string[] {
  return sizes.map((size) => {
    const basePrice = basePrices.find((price) => price.size === size);
    return basePrice ? formatAmount(basePrice.priceMinor) : '';
  });
}

function toBasePrices(prices: (number | null)[]): Bakery['basePrices'] {
  return sizes.flatMap((size, index) => {
    const priceMinor = prices[index];
    return priceMinor ? [{ size, priceMinor }] : [];
  });
}

function BasePricesForm({ bakery }: { bakery: Bakery }): ReactNode {
  const navigation = useNavigation();
  const form = useForm(PricesFormSchema, { prices: toPriceTexts(bakery) }, async ({ prices }) => {
    await saveBasePrices({ basePrices: toBasePrices(prices) });
    toast.success(t('prices.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen form={form} title={t('prices.title')} submitLabel={t('save')}>
      <Text color="muted">{t('prices.help')}</Text>
      {sizes.map((size, index) => (
        <Field
          key={size}
          form={form}
          name={`prices.${index}`}
          kind="amount"
          label={t('prices.field', { size })}
          hint={formatBaseServings(size)}
        />
      ))}
    </FormScreen>
  );
}

export function BasePricesScreen(): ReactNode {
  return (
    <FormLoader query={useBakery()} title={t('prices.title')}>
      {(bakery) => <BasePricesForm bakery={bakery} />}
    </FormLoader>
  );
}
