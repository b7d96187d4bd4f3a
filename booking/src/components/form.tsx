import type { ReactElement, ReactNode, SubmitEvent } from 'react';

interface FormProps {
  /** The submit button, which is in the page's action bar, names this in its `form` attribute. */
  id: string;
  onSubmit: () => void | Promise<void>;
  children: ReactNode;
}

/** A form that moves the focus to its first invalid field after each submission. */
export function Form({ id, onSubmit, children }: FormProps): ReactElement {
  async function handleSubmit(event: SubmitEvent<HTMLFormElement>): Promise<void> {
    const form = event.currentTarget;
    event.preventDefault();
    await onSubmit();
    requestAnimationFrame(() => {
      form
        .querySelector<HTMLElement>('input[aria-invalid=true], [aria-invalid=true] input')
        ?.focus();
      form.querySelector('[role=alert]')?.scrollIntoView({ block: 'nearest' });
    });
  }

  return (
    <form id={id} className="stack" noValidate onSubmit={handleSubmit}>
      {children}
    </form>
  );
}
