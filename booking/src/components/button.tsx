import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import type { Icon } from 'react-feather';
import { Link } from 'wouter';

import styles from './button.module.css';

interface ButtonAppearance {
  variant?: 'primary' | 'secondary' | 'tinted' | 'text' | 'danger';
  icon?: Icon;
}

export interface ButtonProps extends ButtonAppearance, ComponentProps<'button'> {
  /** Shows a spinner. The button stays enabled, so that it keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant = 'primary',
  icon: ButtonIcon,
  isPending,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant])}
      data-tone={variant === 'danger' ? variant : undefined}
      aria-busy={isPending}
      {...props}
    >
      {isPending ? (
        <span className={styles.spinner} />
      ) : (
        ButtonIcon && <ButtonIcon size={18} aria-hidden />
      )}
      {children}
    </button>
  );
}

type AnchorButtonProps = ButtonAppearance & ComponentProps<'a'>;

/** A link that the browser follows: a file, a phone number or another site. */
export function AnchorButton({
  variant = 'primary',
  icon: ButtonIcon,
  children,
  ...props
}: AnchorButtonProps): ReactElement {
  return (
    <a className={clsx(styles.button, styles[variant])} {...props}>
      {ButtonIcon && <ButtonIcon size={18} aria-hidden />}
      {children}
    </a>
  );
}

/** A link to another route of the page. */
export function RouteButton({
  href,
  ...props
}: AnchorButtonProps & { href: string }): ReactElement {
  return (
    <Link href={href} asChild>
      <AnchorButton {...props} />
    </Link>
  );
}

interface ArrowButtonProps extends ComponentProps<'button'> {
  /** The icon for left-to-right text. It is mirrored in Hebrew. */
  icon: Icon;
  label: string;
}

export function ArrowButton({ icon: ArrowIcon, label, ...props }: ArrowButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles.arrow)}
      aria-label={label}
      {...props}
    >
      <ArrowIcon size={22} className="mirrored" aria-hidden />
    </button>
  );
}
