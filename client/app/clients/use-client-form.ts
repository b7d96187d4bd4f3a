import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatPhone } from '@kavua/common/format-contact';
import { languages } from '@kavua/common/language';
import { useBusiness, useSubmit, useZodForm } from '@/hooks';
import {
  useCreateClientMutation,
  useUpdateClientMutation,
  type Client,
} from '@/services/api/generated/api';

// `formatPhone` wraps any other phone in direction marks, which do not belong in an input.
const storedIsraeliPhonePattern = /^\+972[1-9]\d{7,8}$/;

const clientSchema = z.object({
  name: z.string().trim().min(1).max(100),
  phone: z.string().max(40),
  birthday: z.string().nullable(),
  language: z.enum(languages),
  marketingOptIn: z.boolean(),
});

export type ClientFormValues = z.infer<typeof clientSchema>;

interface ClientForm {
  form: UseFormReturn<ClientFormValues>;
  isSaving: boolean;
  /** Validates and saves, then calls `onSaved`. */
  saveClient: (onSaved: (client: Client) => void) => Promise<void>;
}

/** Returns the form that updates `initialClient` if it has an ID, and creates a client otherwise. */
export function useClientForm(initialClient: Partial<Client>): ClientForm {
  const { t } = useTranslation();
  const { profile } = useBusiness();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const { id, name = '', phone = '', birthday = null } = initialClient;
  const form = useZodForm(clientSchema, {
    name,
    phone: storedIsraeliPhonePattern.test(phone) ? formatPhone(phone) : phone,
    birthday,
    language: initialClient.language ?? profile.language,
    marketingOptIn: initialClient.marketingOptIn ?? false,
  });

  const { submit, isSubmitting } = useSubmit(
    async (values: ClientFormValues, onSaved: (client: Client) => void) => {
      const clientInput = { ...values, birthday: values.birthday ?? undefined };
      const request = id ? updateClient({ id, clientInput }) : createClient({ clientInput });
      onSaved(await request.unwrap());
    },
    { form, successMessage: t(id ? 'common.saved' : 'clients.added') },
  );

  return {
    form,
    isSaving: isSubmitting,
    saveClient: (onSaved) => form.handleSubmit((values) => submit(values, onSaved))(),
  };
}
