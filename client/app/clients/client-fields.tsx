import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { languages } from '@kavua/common/language';
import {
  Banner,
  FormDateField,
  FormPhoneField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  ListCard,
} from '@/components';
import { useToday } from '@/hooks';
import type { Client } from '@/services/api/generated/api';

import { ClientRow } from './client-row';
import { extractPhoneDigits, findLikelyDuplicates } from './client-search';
import type { ClientFormValues } from './use-client-form';
import { useSearchIndex } from './use-client-search';

const initialBirthday = '1990-01-01';
// An import stores this year for a birthday that has none.
const unknownBirthYear = '1904';

interface ClientFieldsProps {
  control: Control<ClientFormValues>;
  /** The client being edited, who is not a duplicate of themselves. */
  clientId?: string;
  onSelectDuplicate: (client: Client) => void;
}

/** Returns the name or phone with which a search that found nobody starts a new client. */
export function parseSearchText(searchText: string): Partial<Client> {
  return extractPhoneDigits(searchText)
    ? { phone: searchText.trim() }
    : { name: searchText.trim() };
}

export function ClientFields(props: ClientFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = props;
  const birthday = useWatch({ control, name: 'birthday' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('clients.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormPhoneField
        control={control}
        name="phone"
        label={t('clients.fields.phone')}
        hint={t('clients.fields.phoneHint')}
        autoComplete="off"
      />
      <DuplicateWarning {...props} />
      <FormDateField
        control={control}
        name="birthday"
        label={t('clients.fields.birthday')}
        placeholder={t('clients.fields.optional')}
        hint={birthday?.startsWith(unknownBirthYear) ? t('clients.fields.unknownYear') : undefined}
        initialDate={initialBirthday}
        maxDate={today}
        isClearable
      />
      <FormSelectField
        control={control}
        name="language"
        label={t('clients.fields.language')}
        options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="marketingOptIn"
          title={t('clients.fields.marketing')}
          subtitle={t('clients.fields.marketingHint')}
        />
      </ListCard>
    </>
  );
}

function DuplicateWarning({ control, clientId, onSelectDuplicate }: ClientFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const duplicates = findLikelyDuplicates(useSearchIndex(), { id: clientId, name, phone });
  if (duplicates.length === 0) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon="users"
        title={t('clients.duplicate.title')}
        message={t('clients.duplicate.message')}
      />
      <ListCard>
        {duplicates.map((client) => (
          <ClientRow key={client.id} client={client} onPress={() => onSelectDuplicate(client)} />
        ))}
      </ListCard>
    </>
  );
}
