import { formatPhone } from '@kavua/common/format-contact';
import { useState, type ReactElement } from 'react';
import { User } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { VerifiedClient } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { Card, CardRow } from '@/components/card';
import { OptionRow } from '@/components/option-row';

import { NameField } from '../name-field';
import { useBooking } from '../use-booking';

interface RecipientPickerProps {
  clients: VerifiedClient[];
  recipient?: VerifiedClient;
  isSubmitted: boolean;
}

/** Asks which of the people who share the verified phone the visit is for. */
export function RecipientPicker({
  clients,
  recipient,
  isSubmitted,
}: RecipientPickerProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = useBooking();
  const [isEditingName, setIsEditingName] = useState(!draft.name.trim());

  if (clients.length === 0 && !isEditingName) {
    return (
      <Card>
        <CardRow
          icon={User}
          title={draft.name}
          subtitle={formatPhone(draft.verification?.phone ?? '')}
        >
          <Button variant="text" onClick={() => setIsEditingName(true)}>
            {t('review.editName')}
          </Button>
        </CardRow>
      </Card>
    );
  }
  return (
    <Card>
      {clients.length > 0 && (
        <fieldset>
          <legend>
            <h2>{t('review.recipient')}</h2>
          </legend>
          {clients.map((client) => (
            <OptionRow
              key={client.id}
              type="radio"
              name="recipient"
              checked={client === recipient}
              onChange={() => updateDraft({ clientId: client.id })}
            >
              {client.name}
            </OptionRow>
          ))}
          <OptionRow
            type="radio"
            name="recipient"
            checked={!recipient}
            onChange={() => updateDraft({ clientId: null })}
          >
            {t('review.someoneElse')}
          </OptionRow>
        </fieldset>
      )}
      {!recipient && (
        <NameField
          autoFocus={clients.length === 0}
          isSubmitted={isSubmitted}
          onChange={(name) => updateDraft({ name, clientId: null })}
        />
      )}
    </Card>
  );
}
