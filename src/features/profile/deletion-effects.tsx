import type { AccountDeletionPreview } from '@/api';
import { ListCard, ListRow, SectionLabel } from '@/components/ui';
import { translate } from '@/i18n';

export function DeletionEffects({ preview }: { preview: AccountDeletionPreview }) {
  const { cancelledTournamentNames, teams } = preview;
  return (
    <>
      {cancelledTournamentNames.length > 0 && (
        <>
          <SectionLabel title={translate('profile.deletion.tournaments')} />
          <ListCard>
            {cancelledTournamentNames.map((name, index) => (
              <ListRow
                key={index}
                icon="trophy-outline"
                title={name}
                subtitle={translate('profile.deletion.cancelled')}
                subtitleColor="danger"
              />
            ))}
          </ListCard>
        </>
      )}
      {teams.length > 0 && (
        <>
          <SectionLabel title={translate('profile.deletion.teams')} />
          <ListCard>
            {teams.map(({ teamName, effect, newCaptainName = '' }, index) => (
              <ListRow
                key={index}
                icon="people-outline"
                title={teamName}
                subtitle={translate(`profile.deletion.effects.${effect}`, { name: newCaptainName })}
                subtitleColor={effect === 'team_deleted' ? 'danger' : 'textSecondary'}
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionLabel title={translate('profile.deletion.data')} />
      <ListCard>
        <ListRow
          icon="person-remove-outline"
          title={translate('profile.deletion.removed.title')}
          subtitle={translate('profile.deletion.removed.detail')}
        />
        <ListRow
          icon="podium-outline"
          title={translate('profile.deletion.kept.title')}
          subtitle={translate('profile.deletion.kept.detail')}
        />
      </ListCard>
    </>
  );
}
