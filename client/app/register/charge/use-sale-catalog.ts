import { usePackageDescription } from '@/app/products/use-package-description';
import { getStaffTerms, isPerformedBy } from '@/app/services/service-catalog';
import type { QueryState } from '@/components';
import { useServices, useStaff } from '@/hooks';
import {
  useListProductsQuery,
  useListPunchCardPackagesQuery,
  useListServicesQuery,
  type SaleLineKind,
  type Service,
} from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

export interface CatalogItem {
  id: string;
  name: string;
  description?: string;
  priceAgorot: number;
  /** Who performs a service. */
  staffId?: string;
  /** That member's color. */
  tone?: ToneName;
}

type SaleCatalog = Record<SaleLineKind, { query: QueryState<unknown>; items: CatalogItem[] }>;

/** Returns what can be sold. A service goes to `preferredStaffId` if they perform it, at their price. */
export function useSaleCatalog(preferredStaffId: string): SaleCatalog {
  const { activeServices } = useServices();
  const { bookableStaff } = useStaff();
  const describePackage = usePackageDescription();
  const servicesQuery = useListServicesQuery();
  const productsQuery = useListProductsQuery();
  const packagesQuery = useListPunchCardPackagesQuery();

  function toServiceItem(service: Service): CatalogItem {
    const performers = bookableStaff.filter((member) => isPerformedBy(service, member.id));
    const performer = performers.find(({ id }) => id === preferredStaffId) ?? performers.at(0);
    const { priceAgorot } = getStaffTerms(service, performer?.id);
    return {
      id: service.id,
      name: service.name,
      description: performer?.name,
      staffId: performer?.id,
      tone: performer?.color,
      priceAgorot,
    };
  }

  return {
    service: { query: servicesQuery, items: activeServices.map(toServiceItem) },
    product: { query: productsQuery, items: productsQuery.data ?? [] },
    punch_card: {
      query: packagesQuery,
      items: (packagesQuery.data ?? []).map((item) => ({
        ...item,
        description: describePackage(item),
      })),
    },
  };
}
