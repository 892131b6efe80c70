import { Fragment, type ReactNode } from 'react';

import type { Match } from '@/api';
import { Card, Divider, Row, Tag, Text } from '@/components/ui';
import { translate } from '@/i18n';

import { PagedList } from './paged-list';

interface QueueCardProps {
  title: string;
  tone: 'danger' | 'accent';
  matches: Match[];
  renderMatch: (match: Match) => ReactNode;
  footer?: ReactNode;
}

/** The matches that wait for a decision. Renders nothing when there are none. */
export function QueueCard({ title, tone, matches, renderMatch, footer }: QueueCardProps) {
  if (matches.length === 0) return null;
  return (
    <Card aria-label={title} borderColor={tone === 'danger' ? 'danger' : 'border'}>
      <Row justify="space-between">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Tag tone={tone} label={translate('dashboard.waiting', { count: matches.length })} />
      </Row>
      <PagedList
        items={matches}
        pageSize={3}
        renderItem={(match, index) => (
          <Fragment key={match.id}>
            {index > 0 && <Divider />}
            {renderMatch(match)}
          </Fragment>
        )}
      />
      {footer}
    </Card>
  );
}
