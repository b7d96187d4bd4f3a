import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader, type IconName } from '@/components';
import { useCanOpenRoute, useOpenRoute } from '@/hooks';
import type { more } from '@/i18n/en/more';
import type { ToneName } from '@/theme';

export interface MenuItem {
  route: keyof typeof more.items;
  icon: IconName;
  tone: ToneName;
}

/** A card of links to the routes in `items` that the user may open. */
export function MenuSection({ title, items }: { title?: string; items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const canOpenRoute = useCanOpenRoute();
  const openRoute = useOpenRoute();
  const availableItems = items.filter((item) => canOpenRoute(item.route));
  if (availableItems.length === 0) return null;

  return (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <ListCard>
        {availableItems.map(({ route, icon, tone }) => (
          <ListRow
            key={route}
            icon={icon}
            tone={tone}
            title={t(`more.items.${route}.title`)}
            subtitle={t(`more.items.${route}.subtitle`)}
            onPress={() => openRoute(route)}
          />
        ))}
      </ListCard>
    </>
  );
}
