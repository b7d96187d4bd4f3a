import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow, OptionSheet, SectionHeader, Text } from '@/components';
import { useDisclosure } from '@/hooks';
import type { ImportColumn, ImportField } from '@/services/api/generated/api';

const importFields: ImportField[] = [
  'name',
  'first_name',
  'last_name',
  'phone',
  'birthday',
  'note',
  'ignored',
];

interface ColumnMappingProps {
  columns: ImportColumn[];
  /** The user's choice for every column. Defaults to the detected fields. */
  fields?: ImportField[];
  /** Receives the field of every column. */
  onChange: (fields: ImportField[]) => void;
}

export function ColumnMapping({
  columns,
  fields = columns.map(({ field }) => field),
  onChange,
}: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('clientData.columns.title')} />
      <Text preset="caption">{t('clientData.columns.hint')}</Text>
      <ListCard>
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            title={column.header || t('clientData.columns.unnamed', { number: index + 1 })}
            column={{ ...column, field: fields[index] }}
            onSelect={(field) =>
              onChange(fields.map((other, otherIndex) => (otherIndex === index ? field : other)))
            }
          />
        ))}
      </ListCard>
    </>
  );
}

interface ColumnRowProps {
  title: string;
  column: ImportColumn;
  onSelect: (field: ImportField) => void;
}

function ColumnRow({ title, column, onSelect }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={title}
        subtitle={column.sample || undefined}
        trailing={
          <Badge
            label={t(`clientData.fields.${column.field}`)}
            tone={column.field === 'ignored' ? 'neutral' : 'success'}
          />
        }
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={title}
        options={importFields.map((field) => ({
          value: field,
          label: t(`clientData.fields.${field}`),
        }))}
        value={column.field}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </>
  );
}
