import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { Icon } from 'react-feather';

import type { PageTone } from '@/theme/tones';

import styles from './card.module.css';
import { IconCircle } from './icon-circle';

export function Card(props: ComponentProps<'div'>): ReactElement {
  return <div className={styles.card} {...props} />;
}

interface CardRowProps {
  icon?: Icon;
  tone?: PageTone;
  title: ReactNode;
  subtitle?: ReactNode;
  /** A value or a button at the end of the row. */
  children?: ReactNode;
}

/** A row of a `Card`. Adjacent rows have a divider between them. */
export function CardRow({
  icon,
  tone = 'neutral',
  title,
  subtitle,
  children,
}: CardRowProps): ReactElement {
  return (
    <div className={styles.row}>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <div className={styles.text}>
        {icon ? <strong>{title}</strong> : <span>{title}</span>}
        {subtitle && <span className="caption">{subtitle}</span>}
      </div>
      {children && <div className={styles.value}>{children}</div>}
    </div>
  );
}
