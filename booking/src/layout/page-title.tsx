import { useLayoutEffect, useRef, type ReactElement } from 'react';

import { useProfile } from '@/hooks/use-profile';

/** The page's heading. It takes the focus on mount, so a screen reader announces each new step. */
export function PageTitle({ children }: { children: string }): ReactElement {
  const { name } = useProfile();
  const headingRef = useRef<HTMLHeadingElement>(null);

  useLayoutEffect(() => {
    headingRef.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, []);

  return (
    <>
      <title>{children === name ? name : `${children} · ${name}`}</title>
      <h1 ref={headingRef} tabIndex={-1}>
        {children}
      </h1>
    </>
  );
}
