import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { Icon } from 'react-feather';

import type { PageTone } from '@/theme/tones';

import styles from './icon-circle.module.css';

interface IconCircleProps {
  icon: Icon;
  tone: PageTone;
  isLarge?: boolean;
}

export function IconCircle({ icon: CircleIcon, tone, isLarge }: IconCircleProps): ReactElement {
  return (
    <span className={clsx(styles.circle, isLarge && styles.large)} data-tone={tone} aria-hidden>
      <CircleIcon size={isLarge ? 32 : 19} />
    </span>
  );
}
