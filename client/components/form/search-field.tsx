import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search box. `label` is also its placeholder. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      action={
        props.value !== '' && (
          <IconButton
            isPlain
            icon="x"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
