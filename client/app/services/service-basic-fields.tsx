import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGrid,
  FormDurationField,
  FormMoneyField,
  FormTextField,
  Row,
} from '@/components';

import type { ServiceFormValues } from './service-form';

/** Name, category, duration, price, buffer and deposit, for the enclosing `FormProvider`. */
export function ServiceBasicFields({ categories }: { categories: string[] }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ServiceFormValues>();
  const selectedCategory = useWatch({ control, name: 'category' });

  return (
    <>
      <FormTextField control={control} name="name" label={t('services.form.name')} />
      <Row>
        <FormDurationField
          isFlexible
          control={control}
          name="durationMinutes"
          label={t('services.form.duration')}
        />
        <FormMoneyField
          isFlexible
          control={control}
          name="priceAgorot"
          label={t('services.form.price')}
        />
      </Row>
      <Row>
        <FormDurationField
          isFlexible
          control={control}
          name="bufferMinutes"
          label={t('services.form.buffer')}
          hint={t('services.form.bufferHint')}
          min={0}
          max={120}
        />
        <FormMoneyField
          isFlexible
          control={control}
          name="depositAgorot"
          label={t('services.form.deposit')}
          hint={t('services.form.depositHint')}
          placeholder="0"
        />
      </Row>
      <FormTextField
        control={control}
        name="category"
        label={t('services.form.category')}
        placeholder={t('services.form.categoryPlaceholder')}
      />
      {categories.length > 0 && (
        <ChipGrid>
          {categories.map((category) => (
            <Chip
              key={category}
              label={category}
              isSelected={category === selectedCategory}
              onPress={() => setValue('category', category, { shouldDirty: true })}
            />
          ))}
        </ChipGrid>
      )}
    </>
  );
}
