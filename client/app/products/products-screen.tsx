import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '@/components';
import { useListProductsQuery, useListPunchCardPackagesQuery } from '@/services/api/generated/api';

import type { CatalogKind } from './catalog-item-sheet';
import { CatalogList } from './catalog-list';
import { PackageSheet } from './package-sheet';
import { ProductSheet } from './product-sheet';
import { usePackageDescription } from './use-package-description';

const catalogKinds: CatalogKind[] = ['product', 'package'];

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CatalogKind>('product');
  const productsQuery = useListProductsQuery();
  const packagesQuery = useListPunchCardPackagesQuery();
  const describePackage = usePackageDescription();

  return (
    <Screen
      title={t('products.title')}
      toolbar={
        <SegmentedControl
          options={catalogKinds.map((value) => ({ value, label: t(`products.${value}.tab`) }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {kind === 'product' && (
        <CatalogList kind={kind} query={productsQuery} Editor={ProductSheet} />
      )}
      {kind === 'package' && (
        <CatalogList
          kind={kind}
          query={packagesQuery}
          Editor={PackageSheet}
          describeItem={describePackage}
        />
      )}
    </Screen>
  );
}
