import type { ReactElement } from 'react';
import type { Icon } from 'react-feather';

import { EmptyState } from '@/components/empty-state';
import type { PageTone } from '@/theme/tones';

import { Page, type PageProps } from './page';
import { PageTitle } from './page-title';

export interface StatusAppearance {
  icon: Icon;
  tone?: PageTone;
}

interface StatusPageProps extends StatusAppearance, Partial<PageProps> {
  title: string;
  message?: string;
}

/** A page that opens with an outcome. A new `title` is announced like a new page. */
export function StatusPage({
  icon,
  tone,
  title,
  message,
  children,
  ...pageProps
}: StatusPageProps): ReactElement {
  return (
    <Page {...pageProps}>
      <EmptyState
        key={title}
        icon={icon}
        tone={tone}
        heading={<PageTitle>{title}</PageTitle>}
        message={message}
      />
      {children}
    </Page>
  );
}
