import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, EmptyState, QueryView, type SheetAction } from '@/components';
import { useAppNavigation, useDisclosure, useFormatters, useHasPermission } from '@/hooks';
import { useListPunchCardsQuery, type PunchCard } from '@/services/api/generated/api';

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
        {hasRegister && <Button {...sellAction} variant="tinted" icon="plus" isSmall />}
        {cards.map((card) => (
          <PunchCardView key={card.id} card={card}>
            {hasRegister && <CardPayments card={card} />}
          </PunchCardView>
        ))}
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
  const { formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const openPayment = (paymentId: string): void => navigation.push('Payment', { paymentId });
  const actions: SheetAction[] = [
    {
      icon: 'file-text',
      label: t('register.cards.purchase'),
      onPress: () => openPayment(card.paymentId),
    },
    ...card.visits.map<SheetAction>(({ paymentId, date }, index) => ({
      icon: 'check',
      label: t('register.cards.visit', { visit: index + 1 }),
      description: formatRelativeDate(date),
      onPress: () => openPayment(paymentId),
    })),
  ];

  return (
    <>
      <Button
        variant="secondary"
        isSmall
        label={t('register.cards.history')}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        title={card.name}
        actions={actions}
        onClose={sheet.close}
      />
    </>
  );
}
