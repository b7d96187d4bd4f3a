import { useId, type ReactElement } from 'react';

import { Choice } from './choice';
import { RadioRow } from './radio-row';
import styles from './segmented-control.module.css';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <RadioRow label={label}>
      <div className={styles.control}>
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
    </RadioRow>
  );
}
