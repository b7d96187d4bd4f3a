import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientPickerSheet } from '@/app/clients/client-picker-sheet';
import { ClientRow } from '@/app/clients/client-row';
import { findLikelyDuplicates } from '@/app/clients/client-search';
import { useClientDirectory } from '@/app/clients/use-client-directory';
import { useSearchIndex } from '@/app/clients/use-client-search';
import {
  Banner,
  Button,
  Checkbox,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
} from '@/components';
import { useConfirm, useDisclosure, useSubmit } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useMergeClientsMutation, type Client } from '@/services/api/generated/api';

export function MergeClientScreen({ route, navigation }: ScreenProps<'MergeClient'>): ReactNode {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const directory = useClientDirectory();
  const client = directory.currentData?.find(({ id }) => id === clientId);
  const [duplicate, setDuplicate] = useState<Client>();
  const confirm = useConfirm();
  const [mergeClients] = useMergeClientsMutation();
  const { submit, isSubmitting } = useSubmit(
    (duplicateId: string) => mergeClients({ id: clientId, mergeInput: { duplicateId } }).unwrap(),
    {
      successMessage: t('clientData.merge.merged'),
      onSuccess: () => navigation.goBack(),
    },
  );

  async function confirmMerge(): Promise<void> {
    if (!client || !duplicate) return;
    const isConfirmed = await confirm({
      title: t('clientData.merge.confirmTitle', { duplicate: duplicate.name, name: client.name }),
      message: t('clientData.merge.confirmMessage'),
      confirmLabel: t('clientData.merge.submit'),
      isDestructive: true,
    });
    if (isConfirmed) await submit(duplicate.id);
  }

  const mergeButton = (
    <Button
      label={t('clientData.merge.submit')}
      requiresConnection
      isDisabled={!duplicate}
      isLoading={isSubmitting}
      onPress={confirmMerge}
    />
  );

  return (
    <Screen header="close" title={t('clientData.merge.title')} footer={mergeButton}>
      <QueryView query={directory}>
        {() =>
          client && (
            <DuplicateChoice client={client} duplicate={duplicate} onChange={setDuplicate} />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface DuplicateChoiceProps {
  client: Client;
  duplicate: Client | undefined;
  onChange: (duplicate: Client | undefined) => void;
}

function DuplicateChoice({ client, duplicate, onChange }: DuplicateChoiceProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const suggestions = findLikelyDuplicates(
    useSearchIndex(),
    client.name,
    client.phone ?? '',
  ).filter(({ id }) => id !== client.id);
  const isSuggested = suggestions.some(({ id }) => id === duplicate?.id);
  const candidates = duplicate && !isSuggested ? [...suggestions, duplicate] : suggestions;

  return (
    <>
      <SectionHeader title={t('clientData.merge.keep')} />
      <ListCard>
        <ClientRow client={client} />
      </ListCard>
      <SectionHeader title={t('clientData.merge.duplicate')} />
      <ListCard>
        {candidates.map((candidate) => (
          <ClientRow
            key={candidate.id}
            client={candidate}
            hasChevron={false}
            onPress={() => onChange(candidate)}
            action={
              <Checkbox
                label={candidate.name}
                value={candidate.id === duplicate?.id}
                onChange={(isChecked) => onChange(isChecked ? candidate : undefined)}
              />
            }
          />
        ))}
        <ListRow icon="search" title={t('clientData.merge.find')} onPress={picker.open} />
      </ListCard>
      <Banner
        tone="neutral"
        icon="git-merge"
        message={t('clientData.merge.explanation', { name: client.name })}
      />
      <ClientPickerSheet isOpen={picker.isOpen} onSelect={onChange} onClose={picker.close} />
    </>
  );
}
