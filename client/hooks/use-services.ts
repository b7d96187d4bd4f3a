import { useMemo } from 'react';

import { useListServicesQuery, type Service } from '@/services/api/generated/api';

interface ServiceCatalog {
  activeServices: Service[];
  /** Includes archived services, which past records still name. */
  servicesById: Map<string, Service>;
  isLoading: boolean;
}

/** Returns the business's services. The collections are empty until they load. */
export function useServices(): ServiceCatalog {
  const { data, isLoading } = useListServicesQuery();

  return useMemo(() => {
    const allServices = data ?? [];
    return {
      activeServices: allServices.filter((service) => !service.isArchived),
      servicesById: new Map(allServices.map((service) => [service.id, service])),
      isLoading,
    };
  }, [data, isLoading]);
}
