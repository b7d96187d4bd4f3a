import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, EditorPane, Sheet, type EditorPaneProps } from '@/components';
import { useGuardedClose, useSubmit, type Editor } from '@/hooks';
import type { Product } from '@/services/api/generated/api';

export type CatalogKind = 'product' | 'package';

export interface ItemEditorProps<Item> {
  editor: Editor<Item>;
  isPane?: boolean;
}

interface CatalogItemEditorProps<
  Item,
  Values extends FieldValues,
  Output extends FieldValues,
> extends Pick<EditorPaneProps<Item, Values, Output>, 'editor' | 'form' | 'onSave' | 'children'> {
  kind: CatalogKind;
  isPane?: boolean;
  onDelete: (id: string) => Promise<unknown>;
}

/** The frame of a product's or a package's form: a tablet's pane, or else a sheet. */
export function CatalogItemEditor<
  Item extends Product,
  Values extends FieldValues,
  Output extends FieldValues,
>({
  kind,
  isPane,
  onDelete,
  children,
  ...frameProps
}: CatalogItemEditorProps<Item, Values, Output>): ReactNode {
  const { t } = useTranslation();
  const Frame = isPane ? EditorPane : EditorSheet;
  const { item, onClose } = frameProps.editor;
  const deletion = useSubmit(onDelete, {
    confirmation: item && {
      title: t('products.deleteTitle', { name: item.name }),
      message: t('products.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('products.deleted'),
    onSuccess: onClose,
  });

  return (
    <Frame {...frameProps} title={item?.name ?? t(`products.${kind}.new`)}>
      {children}
      {item && (
        <Button
          variant="dangerLink"
          icon="trash-2"
          label={t(`products.${kind}.delete`)}
          requiresConnection
          isLoading={deletion.isSubmitting}
          onPress={() => deletion.submit(item.id)}
        />
      )}
    </Frame>
  );
}

function EditorSheet<Item, Values extends FieldValues, Output extends FieldValues>({
  editor: { onClose },
  title,
  form,
  onSave,
  children,
}: Omit<EditorPaneProps<Item, Values, Output>, 'onInvalid' | 'successMessage'>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const closeSheet = useGuardedClose(isDirty, onClose);
  const { submit, isSubmitting } = useSubmit(onSave, {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });

  return (
    <Sheet
      isOpen
      title={title}
      onClose={closeSheet}
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
