import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { getErrorMessage, hasErrorCode, type TeamInvitePreview } from '@/api';
import {
  Button,
  Card,
  Column,
  FieldMessage,
  Notice,
  QueryPlaceholder,
  Row,
  Screen,
  showToast,
  Tag,
  Text,
  useGoBack,
} from '@/components/ui';
import { CourtArtwork, getUsualSurface, TeamCrest } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useAcceptTeamInviteMutation, useTeamInvitePreviewQuery } from '@/queries/invites';
import { spacing } from '@/theme';

import { DeadLinkScreen } from './dead-link-screen';
import { InviteSkeleton } from './invite-skeleton';
import { useInviteCodeParam } from './use-invite-code-param';

const CREST_SIZE = 72;

export function TeamInviteScreen() {
  const code = useInviteCodeParam();
  return code ? <TeamInvite code={code} /> : <DeadLinkScreen />;
}

function TeamInvite({ code }: { code: string }) {
  const goBack = useGoBack();
  const query = useTeamInvitePreviewQuery(code);
  const accept = useAcceptTeamInviteMutation(code);
  const title = translate('invites.team.title');

  if ([query.error, accept.error].some((error) => hasErrorCode(error, 'invite_not_found'))) {
    return <DeadLinkScreen />;
  }
  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} skeleton={<InviteSkeleton />} />
      </Screen>
    );
  }

  const { team, isMember } = query.data;
  const openTeam = () => router.replace(`/teams/${team.id}`);

  function handleJoined() {
    showToast(translate('invites.team.joined'));
    openTeam();
  }

  const footer = isMember ? (
    <Button label={translate('invites.team.open')} onPress={openTeam} />
  ) : (
    <>
      <FieldMessage error={accept.error ? getErrorMessage(accept.error) : undefined} />
      <Row>
        <Button label={translate('invites.team.decline')} variant="secondary" onPress={goBack} />
        <Button
          fill
          label={translate('invites.team.accept')}
          isLoading={accept.isPending}
          onPress={() => accept.mutate(undefined, { onSuccess: handleJoined })}
        />
      </Row>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <TeamCard preview={query.data} />
      {isMember ? (
        <Notice tone="success" message={translate('invites.team.alreadyMember')} />
      ) : (
        <Notice icon="shield-checkmark-outline" message={translate('invites.team.consent')} />
      )}
    </Screen>
  );
}

function TeamCard({ preview }: { preview: TeamInvitePreview }) {
  const { team, discipline, captainName, memberCount, isMember } = preview;
  return (
    <Card isFlush>
      <CourtArtwork surface={getUsualSurface(discipline)} framing="banner" height={84} />
      <Column gap="sm" align="center" style={styles.content}>
        <TeamCrest team={team} size={CREST_SIZE} />
        {!isMember && (
          <Text color="textSecondary" align="center">
            {captainName
              ? translate('invites.team.invitedBy', { captainName })
              : translate('invites.team.invited')}
          </Text>
        )}
        <Text role="heading" variant="heading" preserveCase align="center">
          {team.name}
        </Text>
        <Row wrap justify="center">
          <Tag label={translate(`labels.discipline.${discipline}`)} />
          <Tag label={translate('labels.playerCount', { count: memberCount })} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -CREST_SIZE / 2, padding: spacing.lg, paddingTop: 0 },
});
