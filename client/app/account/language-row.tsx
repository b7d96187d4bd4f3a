import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { languages } from '@kavua/common/language';
import { ListRow, OptionSheet } from '@/components';
import { useDisclosure, useLanguage } from '@/hooks';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const sheet = useDisclosure();
  const options = languages.map((value) => ({
    value,
    label: t(`common.languages.${value}`),
    description: value === language ? undefined : t('account.languageRestart'),
  }));

  return (
    <>
      <ListRow
        icon="globe"
        tone="blue"
        title={t('account.language')}
        subtitle={t(`common.languages.${language}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('account.language')}
        options={options}
        value={language}
        onSelect={setLanguage}
      />
    </>
  );
}
