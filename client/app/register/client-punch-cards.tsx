import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGrid, EmptyState, QueryView } from '@/components';
import { useFormatters, useHasPermission } from '@/hooks';
import { useAppNavigation } from '@/navigation/navigation-hooks';
import { useListPunchCardsQuery, type PunchCard } from '@/services/api/generated/api';

import { joinDetails } from './payment-text';
import { PunchCardView } from './punch-card-view';

/** The cards that can still be used. Renders nothing while loading. */
export function ActivePunchCards({ clientId }: { clientId: string }): ReactNode {
  const { currentData: cards = [] } = useListPunchCardsQuery({ id: clientId });
  return cards
    .filter((card) => card.status === 'active')
    .map((card) => <PunchCardView key={card.id} card={card} />);
}

export function PunchCardsTab({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRegister = useHasPermission('register');
  const query = useListPunchCardsQuery({ id: clientId });
  const sellAction = {
    label: t('register.cards.sell'),
    requiresConnection: true,
    onPress: () => navigation.push('Charge', { clientId, sellPunchCard: true }),
  };

  function renderCards(cards: PunchCard[]): ReactNode {
    if (cards.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="credit-card"
          title={t('register.cards.empty')}
          message={t('register.cards.emptyHint')}
          action={hasRegister ? sellAction : undefined}
        />
      );
    }
    return (
      <>
        {cards.map((card) => (
          <PunchCardView key={card.id} card={card}>
            {hasRegister && <CardPayments card={card} />}
          </PunchCardView>
        ))}
        {hasRegister && <Button variant="secondary" icon="plus" {...sellAction} />}
      </>
    );
  }

  return (
    <QueryView query={query} isCompact>
      {renderCards}
    </QueryView>
  );
}

/** Links to the card's sale and redemptions, where each can be voided. */
function CardPayments({ card }: { card: PunchCard }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const links = [
    { paymentId: card.paymentId, label: t('register.cards.purchase') },
    ...card.visits.map(({ paymentId, date }, index) => ({
      paymentId,
      label: joinDetails(
        t('register.cards.visit', { visit: index + 1 }),
        formatDate(date, 'monthDay'),
      ),
    })),
  ];

  return (
    <ChipGrid>
      {links.map(({ paymentId, label }) => (
        <Chip key={label} label={label} onPress={() => navigation.push('Payment', { paymentId })} />
      ))}
    </ChipGrid>
  );
}
