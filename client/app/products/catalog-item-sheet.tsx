import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet } from '@/components';
import { useConfirm, useGuardedClose, useSubmit } from '@/hooks';
import type { Product } from '@/services/api/generated/api';

export type CatalogKind = 'product' | 'package';

export interface EditorProps<Item> {
  /** Undefined for a new item. */
  item?: Item;
  onClose: () => void;
}

interface CatalogItemSheetProps<
  Values extends FieldValues,
  Input extends FieldValues,
> extends EditorProps<Product> {
  kind: CatalogKind;
  form: UseFormReturn<Values, unknown, Input>;
  onSave: (input: Input) => Promise<unknown>;
  onDelete: (id: string) => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a product's or a package's form, with Save and Delete. */
export function CatalogItemSheet<Values extends FieldValues, Input extends FieldValues>({
  kind,
  item,
  form,
  onSave,
  onDelete,
  onClose,
  children,
}: CatalogItemSheetProps<Values, Input>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const closeSheet = useGuardedClose(useFormState({ control: form.control }).isDirty, onClose);
  const saving = useSubmit(onSave, { form, successMessage: t('common.saved'), onSuccess: onClose });
  const deletion = useSubmit(onDelete, {
    successMessage: t('products.deleted'),
    onSuccess: onClose,
  });

  async function confirmDeletion({ id, name }: Product): Promise<void> {
    const isConfirmed = await confirm({
      title: t('products.deleteTitle', { name }),
      message: t('products.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.submit(id);
  }

  return (
    <Sheet
      isOpen
      title={t(`products.${kind}.${item ? 'edit' : 'add'}`)}
      onClose={closeSheet}
      footer={
        <Row>
          {item && (
            <Button
              isFlexible
              variant="secondary"
              icon="trash-2"
              label={t('common.delete')}
              requiresConnection
              isLoading={deletion.isSubmitting}
              onPress={() => confirmDeletion(item)}
            />
          )}
          <Button
            isFlexible
            label={t('common.save')}
            requiresConnection
            isLoading={saving.isSubmitting}
            onPress={form.handleSubmit(saving.submit)}
          />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
