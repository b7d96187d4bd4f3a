import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatMoney } from '@kavua/common/format-money';
import { FormMoneyField, FormSelectField, FormTextField, ListRow, Stepper } from '@/components';
import { useServices, useZodForm } from '@/hooks';
import {
  useCreatePunchCardPackageMutation,
  useDeletePunchCardPackageMutation,
  useUpdatePunchCardPackageMutation,
  type PunchCardPackage,
} from '@/services/api/generated/api';

import { CatalogItemEditor, type ItemEditorProps } from './catalog-item-editor';
import { productSchema } from './product-editor';
import { describeValidity } from './use-package-description';

/** In months. 0 is no expiry. */
const validityChoices = [1, 2, 3, 6, 8, 12, 24, 0];

const packageSchema = productSchema.extend({
  serviceId: z.string().min(1),
  visitCount: z.number(),
  validityMonths: z.number().transform((monthCount) => monthCount || undefined),
});

const newPackage = {
  name: '',
  serviceId: '',
  visitCount: 5,
  priceAgorot: null,
  validityMonths: 12,
};

export function PackageEditor({ editor, isPane }: ItemEditorProps<PunchCardPackage>): ReactNode {
  const { t } = useTranslation();
  const { item } = editor;
  const { servicesById } = useServices();
  const form = useZodForm(packageSchema, item ? { validityMonths: 0, ...item } : newPackage);
  const { control } = form;
  const { value: visitCount, onChange: setVisitCount } = useController({
    control,
    name: 'visitCount',
  }).field;
  const [serviceId, priceAgorot] = useWatch({ control, name: ['serviceId', 'priceAgorot'] });
  const [createPackage] = useCreatePunchCardPackageMutation();
  const [updatePackage] = useUpdatePunchCardPackageMutation();
  const [deletePackage] = useDeletePunchCardPackageMutation();

  // An existing package can name a service that has since been archived.
  const serviceOptions = [...servicesById.values()]
    .filter(({ id, isArchived }) => !isArchived || id === item?.serviceId)
    .map(({ id, name }) => ({ value: id, label: name }));

  function describeVisitPrice(): string | undefined {
    const service = servicesById.get(serviceId);
    if (!service || !priceAgorot) return undefined;
    return t('products.package.perVisit', {
      amount: formatMoney(Math.round(priceAgorot / visitCount)),
      regularAmount: formatMoney(service.priceAgorot),
    });
  }

  return (
    <CatalogItemEditor
      kind="package"
      editor={editor}
      isPane={isPane}
      form={form}
      onSave={(punchCardPackageInput) =>
        (item
          ? updatePackage({ id: item.id, punchCardPackageInput })
          : createPackage({ punchCardPackageInput })
        ).unwrap()
      }
      onDelete={(id) => deletePackage({ id }).unwrap()}
    >
      <FormTextField control={control} name="name" label={t('products.name')} />
      <FormSelectField
        control={control}
        name="serviceId"
        label={t('products.package.service')}
        options={serviceOptions}
      />
      <ListRow
        title={t('products.package.visitCount')}
        action={
          <Stepper
            label={t('products.package.visitCount')}
            min={2}
            max={50}
            value={visitCount}
            onChange={setVisitCount}
          />
        }
      />
      <FormMoneyField
        control={control}
        name="priceAgorot"
        label={t('products.price')}
        hint={describeVisitPrice()}
      />
      <FormSelectField
        control={control}
        name="validityMonths"
        label={t('products.package.validity')}
        options={validityChoices.map((value) => ({ value, label: describeValidity(t, value) }))}
      />
    </CatalogItemEditor>
  );
}
