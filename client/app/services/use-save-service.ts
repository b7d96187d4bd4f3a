import {
  useCreateServiceMutation,
  useUpdateServiceMutation,
  type Service,
  type ServiceInput,
} from '@/services/api/generated/api';

/** Returns a function that updates the service with `id`, or creates one if `id` is undefined. */
export function useSaveService(id?: string): (serviceInput: ServiceInput) => Promise<Service> {
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();

  return (serviceInput) =>
    (id ? updateService({ id, serviceInput }) : createService({ serviceInput })).unwrap();
}
