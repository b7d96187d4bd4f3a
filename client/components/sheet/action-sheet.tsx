import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-is-offline';

import { RowList } from '../card';
import type { IconName } from '../icon';
import { ListRow } from '../list-row';
import { Sheet } from './sheet';
import { waitForSheetDismissal } from './sheet-window';

export interface SheetAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Disables the action while offline. */
  requiresConnection?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: SheetAction[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const isOffline = useIsOffline();

  async function runAction(action: SheetAction): Promise<void> {
    sheetProps.onClose();
    await waitForSheetDismissal();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            hasChevron={false}
            isDestructive={action.isDestructive}
            isDisabled={action.requiresConnection && isOffline}
            onPress={() => runAction(action)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
