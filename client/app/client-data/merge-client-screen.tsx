import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientPickerSheet } from '@/app/clients/client-picker-sheet';
import { ClientRow } from '@/app/clients/client-row';
import { findLikelyDuplicates } from '@/app/clients/client-search';
import { useClientDirectory } from '@/app/clients/use-client-directory';
import { useSearchIndex } from '@/app/clients/use-client-search';
import { moveClientPhotos } from '@/app/photos/photo-queue';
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
import { useDisclosure, useSubmit } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useMergeClientsMutation, type Client } from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';

export function MergeClientScreen({ route, navigation }: ScreenProps<'MergeClient'>): ReactNode {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const directory = useClientDirectory();
  const client = directory.currentData?.find(({ id }) => id === clientId);
  const [duplicate, setDuplicate] = useState<Client>();
  const dispatch = useAppDispatch();
  const [mergeClients] = useMergeClientsMutation();

  async function mergeDuplicate({ id: duplicateId }: Client): Promise<void> {
    await mergeClients({ id: clientId, mergeInput: { duplicateId } }).unwrap();
    await dispatch(moveClientPhotos(duplicateId, clientId));
  }

  const { submit, isSubmitting } = useSubmit(mergeDuplicate, {
    confirmation: client &&
      duplicate && {
        title: t('clientData.merge.confirmTitle', { duplicate: duplicate.name, name: client.name }),
        message: t('clientData.merge.confirmMessage'),
        confirmLabel: t('clientData.merge.submit'),
        isDestructive: true,
      },
    successMessage: t('clientData.merge.merged'),
    onSuccess: () => navigation.goBack(),
  });

  const mergeButton = (
    <Button
      label={t('clientData.merge.submit')}
      requiresConnection
      isDisabled={!client || !duplicate}
      isLoading={isSubmitting}
      onPress={() => duplicate && submit(duplicate)}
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
  const suggestions = findLikelyDuplicates(useSearchIndex(), client);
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
      <ClientPickerSheet
        isOpen={picker.isOpen}
        excludedId={client.id}
        canAdd={false}
        onSelect={onChange}
        onClose={picker.close}
      />
    </>
  );
}
