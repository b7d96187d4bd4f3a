import type { ReactNode } from 'react';

import { RowList } from '../card';
import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** A single choice that closes when an option is selected. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <RowList>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            hasChevron={false}
            isSelected={option.value === value}
            trailing={option.value === value && <Icon name="check" color="primary" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
