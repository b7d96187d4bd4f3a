import { useTranslation } from 'react-i18next';

import { useConfirm, useSubmit } from '@/hooks';
import { useUpdateClientBlockMutation, type Client } from '@/services/api/generated/api';

interface BlockAction {
  label: string;
  /** Asks for a confirmation before it blocks. */
  toggleBlock: () => Promise<void>;
}

export function useBlockClient({ id, name, isBlocked }: Client): BlockAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [updateBlock] = useUpdateClientBlockMutation();
  const { submit } = useSubmit(
    () => updateBlock({ id, blockInput: { isBlocked: !isBlocked } }).unwrap(),
    {
      successMessage: t(isBlocked ? 'clientData.block.unblocked' : 'clientData.block.blocked'),
    },
  );

  async function toggleBlock(): Promise<void> {
    const dialog = {
      title: t('clientData.block.confirmTitle', { name }),
      message: t('clientData.block.confirmMessage'),
      confirmLabel: t('clientData.block.confirm'),
      isDestructive: true,
    };
    if (isBlocked || (await confirm(dialog))) await submit();
  }

  return {
    label: t(isBlocked ? 'clientData.block.unblock' : 'clientData.block.block'),
    toggleBlock,
  };
}
