import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api';
import { Button, Column, Notice, Row, Screen, StepProgress, Text } from '@/components/ui';
import { translate } from '@/i18n';

import { STEPS } from './steps';
import { useWizard, type WizardOptions } from './use-wizard';

interface WizardProps extends WizardOptions {
  isSubmitting: boolean;
  onLeave: () => void;
  /** Shown above the current step. */
  children?: ReactNode;
}

/** The five-step form, for a new tournament or for editing `saved`. */
export function Wizard({ isSubmitting, onLeave, children, ...options }: WizardProps) {
  const { saved, progress } = options;
  const { values, stepIndex } = progress;
  const wizard = useWizard(options);
  const CurrentStep = STEPS[stepIndex]?.Component;
  const stepPosition = { step: stepIndex + 1, stepCount: STEPS.length };

  return (
    <Screen
      // A new step starts at the top, with the keyboard closed.
      key={stepIndex}
      title={translate(saved ? 'wizard.editTitle' : 'wizard.newTitle')}
      onBack={onLeave}
      headerRight={
        <Text variant="caption" color="textSecondary">
          {translate('wizard.stepCount', stepPosition)}
        </Text>
      }
      toolbar={<StepProgress {...stepPosition} />}
      footer={
        <WizardFooter
          wizard={wizard}
          stepIndex={stepIndex}
          isEditing={saved !== undefined}
          isSubmitting={isSubmitting}
        />
      }
    >
      <Column gap="lg">
        {children}
        {CurrentStep && (
          <CurrentStep
            values={values}
            errors={wizard.errors}
            saved={saved}
            onChange={wizard.changeValues}
          />
        )}
      </Column>
    </Screen>
  );
}

interface WizardFooterProps {
  wizard: ReturnType<typeof useWizard>;
  stepIndex: number;
  isEditing: boolean;
  isSubmitting: boolean;
}

function WizardFooter({ wizard, stepIndex, isEditing, isSubmitting }: WizardFooterProps) {
  const isLastStep = stepIndex === STEPS.length - 1;
  const disabledReason = wizard.hasStepError ? translate('wizard.fixErrors') : wizard.missingValue;
  const disabled = disabledReason !== undefined;

  return (
    <>
      {wizard.submitError !== null && (
        <Notice
          tone="danger"
          title={translate(isEditing ? 'wizard.saveFailed' : 'wizard.publishFailed')}
          message={translate(isEditing ? 'wizard.changesKept' : 'wizard.draftKept', {
            error: getErrorMessage(wizard.submitError),
          })}
        />
      )}
      {disabled && (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
      <Row gap="md">
        {stepIndex > 0 && (
          <Button
            label={translate('common.back')}
            aria-label={translate('wizard.previousStep')}
            variant="secondary"
            disabled={isSubmitting}
            onPress={() => wizard.goToStep(stepIndex - 1)}
          />
        )}
        {!isLastStep && (
          <Button
            fill
            label={translate('common.next')}
            variant={isEditing ? 'secondary' : 'primary'}
            disabled={disabled || isSubmitting}
            onPress={() => wizard.goToStep(stepIndex + 1)}
          />
        )}
        {(isLastStep || isEditing) && (
          <Button
            fill
            label={translate(isEditing ? 'common.save' : 'wizard.publish')}
            disabled={disabled}
            isLoading={isSubmitting}
            onPress={wizard.submit}
          />
        )}
      </Row>
    </>
  );
}
