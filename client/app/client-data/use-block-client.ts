import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/hooks';
import { useUpdateClientBlockMutation, type Client } from '@/services/api/generated/api';

interface BlockAction {
  label: string;
  description: string;
  /** Asks for a confirmation before it blocks. */
  toggleBlock: () => Promise<void>;
}

export function useBlockClient({ id, name, isBlocked }: Client): BlockAction {
  const { t } = useTranslation();
  const [updateBlock] = useUpdateClientBlockMutation();
  const blockConfirmation = {
    title: t('clientData.block.confirmTitle', { name }),
    message: t('clientData.block.confirmMessage'),
    confirmLabel: t('clientData.block.confirm'),
    isDestructive: true,
  };
  const { submit } = useSubmit(
    () => updateBlock({ id, blockInput: { isBlocked: !isBlocked } }).unwrap(),
    {
      confirmation: isBlocked ? undefined : blockConfirmation,
      successMessage: t(isBlocked ? 'clientData.block.unblocked' : 'clientData.block.blocked'),
    },
  );

  return {
    label: t(isBlocked ? 'clientData.block.unblock' : 'clientData.block.block'),
    description: t(isBlocked ? 'clientData.block.unblockHint' : 'clientData.block.blockHint'),
    toggleBlock: submit,
  };
}
