import clsx from 'clsx';
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { ChevronDown } from 'react-feather';

import styles from './fields.module.css';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  label: string;
  hint?: string;
  error?: string;
  onChange: (value: string) => void;
}

export function TextField({
  label,
  hint,
  error,
  className,
  onChange,
  ...props
}: TextFieldProps): ReactElement {
  const inputId = useId();
  const descriptionId = useId();
  return (
    <div className={styles.field} data-tone="danger">
      <label htmlFor={inputId}>{label}</label>
      <input
        id={inputId}
        className={clsx(styles.input, className)}
        aria-invalid={!!error}
        aria-describedby={error || hint ? descriptionId : undefined}
        onChange={(event) => onChange(event.target.value)}
        {...props}
      />
      <FieldError id={descriptionId} message={error} />
      {hint && !error && (
        <p id={descriptionId} className="caption">
          {hint}
        </p>
      )}
    </div>
  );
}

interface SelectFieldProps {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

export function SelectField({ label, options, value, onChange }: SelectFieldProps): ReactElement {
  const selectId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        className={styles.input}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown size={18} className={styles.chevron} aria-hidden />
    </div>
  );
}

export function FieldError({ id, message }: { id: string; message?: string }): ReactNode {
  if (!message) return null;
  return (
    <p id={id} className={styles.error} data-tone="danger" role="alert">
      {message}
    </p>
  );
}
