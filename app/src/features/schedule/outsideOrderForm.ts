import {
  formatDay,
  Image,
  OutsideOrderDetails,
  WeightInput,
  type OutsideOrder,
} from '@cake-market/contract';
import { type } from 'arktype';
import { useState } from 'react';
import { newId } from '../../platform/ids';
import { uploadPhoto, type Photo } from '../../platform/photos';
import { toast } from '../../platform/toast';
import { useForm, type Form } from '../../ui/useForm';
import { saveOutsideOrder } from './queries';
import { getWindowOnDay } from './requestedDay';
import { t } from './words';

const FormSchema = OutsideOrderDetails.merge({
  weightKg: WeightInput,
  image: Image.or(type('string').as<Photo>()).or('null'),
});

type FormValues = typeof FormSchema.inferIn;
export type OutsideOrderForm = Form<FormValues>;

export interface OutsideOrderSource {
  /** The order to edit. */
  order?: OutsideOrder;
  /** The initial day of a new order. */
  day?: string;
}

function getDefaultValues({ order, day }: OutsideOrderSource): FormValues {
  if (order) {
    const { id: _id, weightKg, ...fields } = order;
    return { ...fields, weightKg: String(weightKg ?? '') };
  }
  return {
    customerName: '',
    deliveryAt: day ? getWindowOnDay(day) : '',
    flavor: '',
    weightKg: '',
    size: null,
    message: '',
    dietary: [],
    allergens: [],
    vegMark: null,
    notes: '',
    image: null,
  };
}

export function useOutsideOrderForm(
  source: OutsideOrderSource,
  onSaved: () => void,
): OutsideOrderForm {
  const [id] = useState(() => source.order?.id ?? newId());
  return useForm(FormSchema, getDefaultValues(source), async ({ image, ...fields }) => {
    const uploadedImage = typeof image === 'string' ? await uploadPhoto(image) : image;
    await saveOutsideOrder({ ...fields, id, imageId: uploadedImage?.id ?? null });
    toast.success(t('outside.saved', { day: formatDay(fields.deliveryAt) }));
    onSaved();
  });
}
