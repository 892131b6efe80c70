import { useState } from 'react';

import type { Team, TournamentInput } from '@/api';
import { Button, CheckRow, Icon, ListCard, ListRow, Sheet } from '@/components/ui';
import { TeamCrest } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';

type TeamPickerProps = {
  team: Team;
  teams: Team[];
  settings: TournamentInput;
  /** An enrolled team cannot be swapped for another. */
  isLocked: boolean;
  onChoose: (teamId: string) => void;
  onCreate: () => void;
};

export function TeamPicker({
  team,
  teams,
  settings,
  isLocked,
  onChoose,
  onCreate,
}: TeamPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function describeTeam({ discipline, members }: Team): string {
    return discipline === settings.discipline
      ? translate('labels.playerCount', { count: members.length })
      : translate('enrolment.otherDiscipline', {
          discipline: translate(`labels.discipline.${discipline}`),
        });
  }

  function closeAfter(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <ListCard>
        <ListRow
          aria-label={translate('enrolment.changeTeam', { name: team.name })}
          title={team.name}
          subtitle={joinDetails(
            translate(`labels.discipline.${team.discipline}`),
            translate('enrolment.forTournament', { name: settings.name }),
          )}
          leading={<TeamCrest team={team} size={46} />}
          trailing={isLocked ? null : <Icon name="chevron-down" color="textSecondary" />}
          onPress={isLocked ? undefined : () => setIsOpen(true)}
        />
      </ListCard>
      <Sheet
        isVisible={isOpen}
        title={translate('enrolment.chooseTeam')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label={translate('teams.list.create')}
            onPress={() => closeAfter(onCreate)}
          />
        }
      >
        <ListCard>
          {teams.map((option) => (
            <CheckRow
              key={option.id}
              role="radio"
              title={option.name}
              subtitle={describeTeam(option)}
              leading={<TeamCrest team={option} size={40} />}
              isChecked={option.id === team.id}
              disabled={option.discipline !== settings.discipline}
              onChange={() => closeAfter(() => onChoose(option.id))}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
