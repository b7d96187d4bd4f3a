import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormMoneyField, FormTextField } from '@/components';
import { useZodForm } from '@/hooks';
import {
  useCreateProductMutation,
  useDeleteProductMutation,
  useUpdateProductMutation,
  type Product,
} from '@/services/api/generated/api';

import { CatalogItemEditor, type ItemEditorProps } from './catalog-item-editor';

export const productSchema = z.object({
  name: z.string().trim().min(1).max(100),
  priceAgorot: z.number().nullable().pipe(z.number()),
});

export function ProductEditor({ editor, isPane }: ItemEditorProps<Product>): ReactNode {
  const { t } = useTranslation();
  const { item } = editor;
  const form = useZodForm(productSchema, item ?? { name: '', priceAgorot: null });
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [deleteProduct] = useDeleteProductMutation();

  return (
    <CatalogItemEditor
      kind="product"
      editor={editor}
      isPane={isPane}
      form={form}
      onSave={(productInput) =>
        (item
          ? updateProduct({ id: item.id, productInput })
          : createProduct({ productInput })
        ).unwrap()
      }
      onDelete={(id) => deleteProduct({ id }).unwrap()}
    >
      <FormTextField control={form.control} name="name" label={t('products.name')} />
      <FormMoneyField control={form.control} name="priceAgorot" label={t('products.price')} />
    </CatalogItemEditor>
  );
}
