import { useState } from 'react';

import type { Team, TeamMember } from '@/api';
import { AddGuestRow, GuestSheet } from '@/components/roster';
import { Avatar, Icon, ListCard, ListRow, Row, SectionLabel, Tag } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';

import { MemberSheet } from './member-sheet';

export function Roster({ team }: { team: Team }) {
  const [openMemberId, setOpenMemberId] = useState<string>();
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const openMember = team.members.find(({ id }) => id === openMemberId);

  return (
    <>
      <SectionLabel
        title={translate('teams.roster')}
        detail={translate('labels.playerCount', { count: team.members.length })}
      />
      <ListCard>
        {team.members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={team.isCaptain ? () => setOpenMemberId(member.id) : undefined}
          />
        ))}
        {team.isCaptain && <AddGuestRow onPress={() => setIsAddingGuest(true)} />}
      </ListCard>
      {openMember && (
        <MemberSheet team={team} member={openMember} onClose={() => setOpenMemberId(undefined)} />
      )}
      {isAddingGuest && <GuestSheet teamId={team.id} onClose={() => setIsAddingGuest(false)} />}
    </>
  );
}

function MemberRow({ member, onPress }: { member: TeamMember; onPress?: () => void }) {
  return (
    <ListRow
      title={member.name}
      subtitle={joinDetails(
        member.isSelf && translate('teams.you'),
        member.isGuest && translate('labels.guest'),
        translate(`labels.role.${member.role}`),
      )}
      leading={<Avatar name={member.name} />}
      trailing={
        <Row gap="xs">
          {member.isCaptain && <Tag tone="accent" label={translate('labels.captain')} />}
          {onPress && <Icon name="chevron-forward" color="textSecondary" />}
        </Row>
      }
      onPress={onPress}
    />
  );
}
