import { useId, type ReactElement } from 'react';

import { Choice } from './choice';
import styles from './segmented-control.module.css';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <div className={styles.control} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          className={styles.segment}
          name={groupName}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        >
          {option.label}
          {!!option.badgeCount && (
            <span className={styles.badge} aria-hidden>
              {option.badgeCount}
            </span>
          )}
        </Choice>
      ))}
    </div>
  );
}
