import { useState } from 'react';

import { getErrorMessage, getFieldErrors, type Tournament } from '@/api';
import { Button, Notice, Screen, Skeleton, SkeletonGroup, SplitView } from '@/components/ui';
import { SubmitFooter } from '@/components/volleyball';
import { joinDetails, translate, translateFieldError } from '@/i18n';
import { useGenerateScheduleMutation, useSchedulePreviewQuery } from '@/queries/dashboard';
import { useEnrolmentsQuery } from '@/queries/enrolments';
import { radii, useLayout } from '@/theme';

import { PreviewPools, PreviewSummary, PreviewWarnings } from './schedule-preview';
import { createDefaultSettings, parseSettings, type SettingsErrors } from './schedule-settings';
import { SettingsFields } from './settings-fields';

function toSettingsErrors(error: Error | null): SettingsErrors {
  const fields = getFieldErrors(error);
  return Object.fromEntries(fields.map((field) => [field.name, translateFieldError(field)]));
}

export function ScheduleForm({ tournament }: { tournament: Tournament }) {
  const { id, confirmedCount } = tournament;
  const { isWide } = useLayout();
  const [values, setValues] = useState(() => createDefaultSettings(tournament, Date.now()));
  const { settings, errors: localErrors } = parseSettings(values, confirmedCount);
  const previewQuery = useSchedulePreviewQuery(id, settings);
  const generate = useGenerateScheduleMutation(id);
  const errors = { ...toSettingsErrors(previewQuery.error), ...localErrors };
  const hasErrors = Object.keys(errors).length > 0;
  const preview = hasErrors ? undefined : previewQuery.data;

  return (
    <Screen
      title={translate('dashboard.schedule.title')}
      subtitle={joinDetails(
        translate('labels.teamCount', { count: confirmedCount }),
        translate('labels.courtCount', { count: tournament.settings.courtIds.length }),
      )}
      fallbackHref={`/tournaments/${id}/dashboard`}
      isWide={isWide}
      footer={
        <SubmitFooter
          label={translate('dashboard.schedule.submit')}
          error={generate.error}
          disabled={hasErrors}
          disabledReason={translate('dashboard.schedule.fixErrors')}
          isLoading={generate.isPending || generate.isSuccess}
          onPress={() => settings && generate.mutate(settings)}
        />
      }
    >
      <PendingTeamsNotice tournamentId={id} />
      <SplitView isSplit={isWide}>
        <SettingsFields
          teamCount={confirmedCount}
          values={values}
          errors={errors}
          onChange={(changes) => setValues({ ...values, ...changes })}
        />
        {preview && (
          <>
            <PreviewSummary preview={preview} />
            <PreviewWarnings preview={preview} />
            <PreviewPools preview={preview} />
          </>
        )}
        {!preview && !hasErrors && (
          <PreviewPlaceholder error={previewQuery.error} onRetry={previewQuery.refetch} />
        )}
        <Notice message={translate('dashboard.schedule.closesEnrolment')} />
      </SplitView>
    </Screen>
  );
}

function PreviewPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (!error) {
    return (
      <SkeletonGroup>
        <Skeleton height={136} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Notice
      tone="warning"
      title={translate('dashboard.schedule.noPreview')}
      message={getErrorMessage(error)}
    >
      <Button
        label={translate('common.retry')}
        variant="secondary"
        size="small"
        onPress={onRetry}
      />
    </Notice>
  );
}

function PendingTeamsNotice({ tournamentId }: { tournamentId: string }) {
  const { data: enrolments = [] } = useEnrolmentsQuery(tournamentId);
  const count = enrolments.filter(({ status }) => status === 'pending').length;
  if (count === 0) return null;
  return (
    <Notice tone="warning" message={translate('dashboard.schedule.pendingTeams', { count })} />
  );
}
