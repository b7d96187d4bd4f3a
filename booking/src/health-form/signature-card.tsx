import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Signature } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError, TextField } from '@/components/fields';

import { SignatureCanvas } from './signature-canvas';
import styles from './signature-card.module.css';

interface SignatureCardProps {
  declaration: string;
  signature: Signature;
  error?: string;
  onChange: (signature: Signature) => void;
}

export function SignatureCard({
  declaration,
  signature,
  error,
  onChange,
}: SignatureCardProps): ReactElement {
  const { t } = useTranslation();
  const errorId = useId();
  const isTyped = signature.typedName !== undefined;
  return (
    <Card>
      <p>{declaration}</p>
      {isTyped ? (
        <TextField
          label={t('form.typedName')}
          error={error}
          autoComplete="name"
          autoFocus={signature.typedName === ''}
          maxLength={100}
          value={signature.typedName}
          onChange={(typedName) => onChange({ typedName })}
        />
      ) : (
        <>
          <div className={styles.header}>
            <strong>{t('form.signWithFinger')}</strong>
            <Button variant="text" onClick={() => onChange({})}>
              {t('form.clear')}
            </Button>
          </div>
          <div className={styles.pad}>
            <SignatureCanvas
              strokes={signature.strokes}
              onChange={(strokes) => onChange({ strokes })}
            />
          </div>
          <FieldError id={errorId} message={error} />
        </>
      )}
      <div className={styles.header}>
        <Button variant="text" onClick={() => onChange(isTyped ? {} : { typedName: '' })}>
          {t(isTyped ? 'form.drawInstead' : 'form.typeInstead')}
        </Button>
      </div>
    </Card>
  );
}
