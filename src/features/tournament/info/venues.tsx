import type { Tournament } from '@/api';
import { Icon, ListCard, ListRow, SectionLabel } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';

import { openDirections } from '../directions';

export function Venues({ tournament }: { tournament: Tournament }) {
  const { facilities, organizerName } = tournament;
  return (
    <>
      <SectionLabel title={translate('tournament.venue.title')} />
      <ListCard>
        {facilities.map((facility) => (
          <ListRow
            key={facility.id}
            role="link"
            icon="location-outline"
            title={facility.name}
            subtitle={joinDetails(
              facility.address,
              translate(`labels.surface.${facility.surface}`),
              translate('labels.courtCount', { count: facility.courts.length }),
            )}
            trailing={<Icon name="navigate" color="accent" />}
            onPress={() => openDirections(facility)}
          />
        ))}
        {organizerName && (
          <ListRow
            icon="person-outline"
            title={organizerName}
            subtitle={translate('tournament.venue.organizer')}
          />
        )}
      </ListCard>
    </>
  );
}
