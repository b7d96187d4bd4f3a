import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Sheet, TextField } from '@/components';
import { useDisclosure } from '@/hooks';

import type { FormSectionProps } from './form-values';

const maxNoteLength = 2000;

export function NoteRow({ values, onChange }: FormSectionProps): ReactNode {
  const { t } = useTranslation();
  const { isOpen, open, close } = useDisclosure();
  const title = t('appointment.note.title');
  const hint = t('appointment.note.hint');

  return (
    <>
      <ListRow icon="edit-3" title={title} subtitle={values.note.trim() || hint} onPress={open} />
      <Sheet
        isOpen={isOpen}
        title={title}
        footer={<Button label={t('common.done')} onPress={close} />}
        onClose={close}
      >
        <TextField
          autoFocus
          multiline
          isLabelHidden
          label={title}
          hint={hint}
          maxLength={maxNoteLength}
          value={values.note}
          onChangeText={(note) => onChange({ note })}
        />
      </Sheet>
    </>
  );
}
