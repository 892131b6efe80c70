import type { Enrolment, Tournament } from '@/api';
import { Notice } from '@/components/ui';
import { translate } from '@/i18n';

type EnrolmentNoticeProps = { tournament: Tournament; enrolment: Enrolment | undefined };

/** Says where the enrolment stands, or what a captain should know before enrolling. */
export function EnrolmentNotice({ tournament, enrolment }: EnrolmentNoticeProps) {
  if (enrolment?.eligibility?.isEligible === false)
    return <StatusNotice status="flagged" tone="warning" />;
  if (enrolment?.status === 'pending') return <StatusNotice status="pending" tone="info" />;
  if (enrolment) return <StatusNotice status="confirmed" tone="success" />;
  if (tournament.openSpots === 0) return <StatusNotice status="full" tone="warning" />;
  if (tournament.settings.requiresApproval)
    return <Notice message={translate('enrolment.approvalNote')} />;
  return null;
}

type StatusNoticeProps = {
  status: 'flagged' | 'pending' | 'confirmed' | 'full';
  tone: 'warning' | 'info' | 'success';
};

function StatusNotice({ status, tone }: StatusNoticeProps) {
  return (
    <Notice
      tone={tone}
      title={translate(`enrolment.status.${status}Title`)}
      message={translate(`enrolment.status.${status}Message`)}
    />
  );
}
