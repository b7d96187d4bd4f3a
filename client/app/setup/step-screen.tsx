import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  ScreenIntro,
  Text,
} from '@/components';
import { useAndroidBack, useAppNavigation } from '@/hooks';

import { useStyles } from './step-screen-styles';

const steps = ['business', 'services', 'hours', 'rules', 'link'] as const;

export type Step = (typeof steps)[number];

export interface StepProps {
  /** Advances the wizard. Call it once the step's data is saved. */
  onComplete: () => Promise<unknown>;
  onBack?: () => void;
}

interface StepScreenProps extends Pick<StepProps, 'onBack'> {
  step: Step;
  isSubmitting?: boolean;
  /** Without it the Continue button is disabled. */
  onContinue?: () => void;
  continueLabel?: string;
  /** Pinned above the Continue button. */
  secondaryButton?: ReactNode;
  /** Account is the only way to sign out or switch business during Setup. */
  hasAccountButton?: boolean;
  children: ReactNode;
}

/** The frame of a Setup step: progress, title and the Continue button. */
export function StepScreen({
  step,
  isSubmitting,
  onContinue,
  continueLabel,
  secondaryButton,
  hasAccountButton = true,
  onBack,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const stepNumber = steps.indexOf(step) + 1;
  useAndroidBack(useIsFocused() ? onBack : undefined);

  const progress = (
    <Column gap={0} style={styles.progress}>
      <Row gap={0} style={styles.header}>
        {onBack && (
          <Row style={styles.backButton}>
            <IconButton isPlain icon="arrow-left" label={t('common.back')} onPress={onBack} />
          </Row>
        )}
        <Text preset="label" color="textSecondary" style={styles.stepLabel}>
          {t('setup.progress', { number: String(stepNumber), total: String(steps.length) })}
        </Text>
        {hasAccountButton && (
          <IconButton
            icon="user"
            label={t('more.items.Account.title')}
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </Row>
      <ProgressBar progress={stepNumber / steps.length} height={4} />
    </Column>
  );

  return (
    <Screen
      header="none"
      isCard
      toolbar={progress}
      footer={
        <>
          {secondaryButton}
          <Button
            label={continueLabel ?? t('common.continue')}
            requiresConnection
            isDisabled={!onContinue}
            isLoading={isSubmitting}
            onPress={() => onContinue?.()}
          />
        </>
      }
    >
      <ScreenIntro
        title={t(`setup.steps.${step}.title`)}
        message={t(`setup.steps.${step}.message`)}
      />
      {children}
    </Screen>
  );
}
