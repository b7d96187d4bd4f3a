import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Button, Card, FieldError, SectionHeader, Text, TextField } from '@/components';

import { SignaturePad } from './signature-pad';
import type { SignatureInput } from './use-signature';

interface SignatureCardProps extends Pick<ViewProps, 'onLayout'> {
  declaration: string;
  input: SignatureInput;
  showsError: boolean;
}

export function SignatureCard({
  declaration,
  input,
  showsError,
  onLayout,
}: SignatureCardProps): ReactNode {
  const { t } = useTranslation();
  const { strokes, setStrokes, typedName, setTypedName, signature } = input;
  const isDrawing = typedName === null;
  const error = showsError && !signature ? t('forms.sign.unsigned') : undefined;

  return (
    <Card onLayout={onLayout}>
      <Text>{declaration}</Text>
      {isDrawing ? (
        <>
          <SectionHeader
            title={t('forms.sign.draw')}
            action={{ label: t('common.clear'), onPress: () => setStrokes([]) }}
          />
          <SignaturePad strokes={strokes} onChange={setStrokes} />
          <FieldError message={error} />
        </>
      ) : (
        <TextField
          label={t('forms.sign.typedName')}
          value={typedName}
          onChangeText={setTypedName}
          error={error}
          maxLength={100}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <Button
        variant="link"
        isSmall
        label={t(isDrawing ? 'forms.sign.typeInstead' : 'forms.sign.drawInstead')}
        onPress={() => setTypedName(isDrawing ? '' : null)}
      />
    </Card>
  );
}
