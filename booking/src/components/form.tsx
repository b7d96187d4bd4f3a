import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type SubmitEvent,
} from 'react';

interface FormProps {
  /** The submit button, which is in the page's action bar, names this in its `form` attribute. */
  id: string;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** A form that moves the focus to its first invalid field after each submission. */
export function Form({ id, onSubmit, children }: FormProps): ReactElement {
  const formRef = useRef<HTMLFormElement>(null);
  const [submitCount, setSubmitCount] = useState(0);

  useEffect(() => {
    const form = formRef.current;
    form
      ?.querySelector<HTMLElement>('input[aria-invalid=true], [aria-invalid=true] input')
      ?.focus();
    form?.querySelector('[role=alert]')?.scrollIntoView({ block: 'nearest' });
  }, [submitCount]);

  async function handleSubmit(event: SubmitEvent): Promise<void> {
    event.preventDefault();
    await onSubmit();
    setSubmitCount((count) => count + 1);
  }

  return (
    <form ref={formRef} id={id} className="stack" noValidate onSubmit={handleSubmit}>
      {children}
    </form>
  );
}
