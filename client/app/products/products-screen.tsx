import { useState, type ReactNode } from 'react';

import { useListProductsQuery, useListPunchCardPackagesQuery } from '@/services/api/generated/api';

import type { CatalogKind } from './catalog-item-editor';
import { CatalogView } from './catalog-view';
import { PackageEditor } from './package-editor';
import { ProductEditor } from './product-editor';
import { usePackageDescription } from './use-package-description';

export function ProductsScreen(): ReactNode {
  const [kind, setKind] = useState<CatalogKind>('product');
  const productsQuery = useListProductsQuery();
  const packagesQuery = useListPunchCardPackagesQuery();
  const describePackage = usePackageDescription();

  return kind === 'product' ? (
    <CatalogView
      kind={kind}
      onKindChange={setKind}
      query={productsQuery}
      ItemEditor={ProductEditor}
    />
  ) : (
    <CatalogView
      kind={kind}
      onKindChange={setKind}
      query={packagesQuery}
      ItemEditor={PackageEditor}
      describeItem={describePackage}
    />
  );
}
