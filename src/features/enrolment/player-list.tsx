import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Eligibility, PlayerFailureReason, Team, TeamMember, TournamentInput } from '@/api';
import { GuestSheet } from '@/components/roster';
import { Avatar, Button, CheckRow, ListCard, Row, SectionLabel } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';
import { spacing } from '@/theme';

import { describeFailures, getFailureReasons } from './eligibility-labels';
import type { PlayerSelection } from './use-player-selection';

type PlayerListProps = {
  team: Team;
  settings: TournamentInput;
  selection: PlayerSelection;
  eligibility: Eligibility | undefined;
};

export function PlayerList({ team, settings, selection, eligibility }: PlayerListProps) {
  const router = useRouter();
  const [guestSheet, setGuestSheet] = useState<{ guest?: TeamMember }>();

  function selectAddedGuest(savedTeam: Team) {
    const addedGuest = savedTeam.members.at(-1);
    if (addedGuest) selection.setSelected(addedGuest.id, true);
  }

  return (
    <>
      <SectionLabel
        title={translate('enrolment.whoIsPlaying')}
        detail={translate('enrolment.selectedCount', { count: selection.memberIds.length })}
      />
      <ListCard>
        {team.members.map((member) => {
          const isSelected = selection.memberIds.includes(member.id);
          return (
            <PlayerRow
              key={member.id}
              member={member}
              settings={settings}
              isSelected={isSelected}
              failureReasons={isSelected ? getFailureReasons(eligibility, member.id) : []}
              onChange={(isChecked) => selection.setSelected(member.id, isChecked)}
              onEditGuest={() => setGuestSheet({ guest: member })}
            />
          );
        })}
        <Row wrap gap="none" justify="space-evenly" style={styles.actions}>
          <Button
            variant="text"
            icon="add"
            label={translate('teams.guest.add')}
            onPress={() => setGuestSheet({})}
          />
          <Button
            variant="text"
            icon="person-add-outline"
            label={translate('teams.invitePlayers')}
            onPress={() => router.navigate(`/teams/${team.id}/share`)}
          />
        </Row>
      </ListCard>
      {guestSheet && (
        <GuestSheet
          teamId={team.id}
          guest={guestSheet.guest}
          needsBirthDate={settings.ageCategory !== 'open'}
          needsGender={settings.minWomenOnCourt > 0}
          onSaved={guestSheet.guest ? undefined : selectAddedGuest}
          onClose={() => setGuestSheet(undefined)}
        />
      )}
    </>
  );
}

type PlayerRowProps = {
  member: TeamMember;
  settings: TournamentInput;
  isSelected: boolean;
  failureReasons: PlayerFailureReason[];
  onChange: (isSelected: boolean) => void;
  onEditGuest: () => void;
};

function PlayerRow({
  member,
  settings,
  isSelected,
  failureReasons,
  onChange,
  onEditGuest,
}: PlayerRowProps) {
  const lacksDetails =
    failureReasons.includes('birth_date_missing') || failureReasons.includes('gender_missing');
  const guestAction = lacksDetails ? 'addGuestDetails' : 'editGuest';
  const roleLabel = member.isCaptain
    ? translate('labels.captain')
    : translate(`labels.role.${member.role}`);

  return (
    <View>
      <CheckRow
        title={member.name}
        subtitle={joinDetails(member.isGuest && translate('labels.guest'), roleLabel)}
        leading={<Avatar name={member.name} />}
        isChecked={isSelected}
        error={describeFailures(failureReasons, settings)}
        onChange={onChange}
      />
      {member.isGuest && failureReasons.length > 0 && (
        <Button
          size="small"
          variant="secondary"
          label={translate(`enrolment.${guestAction}`)}
          aria-label={translate(`enrolment.${guestAction}Label`, { name: member.name })}
          onPress={onEditGuest}
          style={styles.guestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: spacing.xs },
  // Aligned with the name, past the row's padding and the avatar.
  guestButton: { alignSelf: 'flex-start', marginLeft: 68, marginBottom: spacing.md },
});
