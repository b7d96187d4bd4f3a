import { getFirstName } from '@kavua/common/format-contact';
import type { ReactElement, ReactNode } from 'react';
import { CheckCircle, Repeat } from 'react-feather';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import type { VerifiedClient } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { Card, CardRow } from '@/components/card';
import { Notice } from '@/components/notice';

import { getStaffName, resolveSelection } from '../selection';
import { useBooking } from '../use-booking';
import { useVerifiedClients } from '../use-verified-clients';

/** Offers a verified client their usual services, and anyone else a way to verify. */
export function RebookingCard(): ReactNode {
  const { t } = useTranslation();
  const { draft } = useBooking();
  const { data: clients } = useVerifiedClients();

  if (!draft.verification) return <VerificationPrompt />;
  const returningClients = clients?.filter((client) => client.usualItems.length > 0);
  if (returningClients?.length === 0 && draft.goal === 'rebooking') {
    return (
      <Notice tone="success" icon={CheckCircle} role="status">
        {t('services.rebooking.noHistory')}
      </Notice>
    );
  }
  return returningClients?.map((client) => <UsualServices key={client.id} client={client} />);
}

function VerificationPrompt(): ReactElement {
  const { t } = useTranslation();
  const { updateDraft } = useBooking();
  const [, navigate] = useLocation();

  function startVerification(): void {
    updateDraft({ goal: 'rebooking' });
    navigate('/details');
  }

  return (
    <Button variant="text" icon={Repeat} onClick={startVerification}>
      {t('services.rebooking.prompt')}
    </Button>
  );
}

function UsualServices({ client }: { client: VerifiedClient }): ReactElement {
  const { t } = useTranslation();
  const { business, updateDraft } = useBooking();
  const [, navigate] = useLocation();
  const descriptions = resolveSelection(business, client.usualItems).map(({ service, staffId }) =>
    staffId
      ? `${service.name} ${t('common.withStaff', { name: getStaffName(business, staffId) })}`
      : service.name,
  );

  function selectUsualServices(): void {
    updateDraft({
      items: client.usualItems,
      clientId: client.id,
      date: undefined,
      slot: undefined,
    });
    navigate('/time');
  }

  return (
    <Card>
      <CardRow
        icon={Repeat}
        tone="success"
        title={t('services.rebooking.welcome', { name: getFirstName(client.name) })}
        subtitle={descriptions.join(' + ')}
      />
      <Button variant="tinted" onClick={selectUsualServices}>
        {t('services.rebooking.action')}
      </Button>
    </Card>
  );
}
