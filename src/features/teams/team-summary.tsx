import { StyleSheet, View } from 'react-native';

import type { Team } from '@/api';
import { Button, Card, Column, FieldMessage, Row, Tag, Text } from '@/components/ui';
import { CourtArtwork, getUsualSurface, TeamCrest } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { useLogoEditor } from './use-logo-editor';

const CREST_SIZE = 80;

export function TeamSummary({ team }: { team: Team }) {
  return (
    <Card isFlush>
      <CourtArtwork surface={getUsualSurface(team.discipline)} height={96} framing="banner" />
      <Column gap="sm" style={styles.content}>
        <View style={styles.crestFrame}>
          <TeamCrest team={team} size={CREST_SIZE} />
        </View>
        <Text role="heading" variant={team.name.length > 24 ? 'heading' : 'title'} preserveCase>
          {team.name}
        </Text>
        <Row wrap>
          <Tag label={translate(`labels.discipline.${team.discipline}`)} />
        </Row>
        {team.isCaptain && <LogoButtons team={team} />}
      </Column>
    </Card>
  );
}

function LogoButtons({ team }: { team: Team }) {
  const editor = useLogoEditor(team.id);
  return (
    <>
      <Row style={styles.logoButtons}>
        <Button
          fill
          size="small"
          variant="secondary"
          icon="image-outline"
          label={translate(team.logoPath ? 'teams.logo.change' : 'teams.logo.add')}
          isLoading={editor.isUploading}
          onPress={editor.chooseLogo}
        />
        {team.logoPath && (
          <Button
            size="small"
            variant="secondary"
            label={translate('teams.logo.remove')}
            aria-label={translate('teams.logo.removeLabel')}
            isLoading={editor.isRemoving}
            onPress={editor.removeLogo}
          />
        )}
      </Row>
      <FieldMessage error={editor.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  crestFrame: {
    alignSelf: 'flex-start',
    marginTop: -CREST_SIZE / 2 - spacing.sm,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  logoButtons: { marginTop: spacing.sm },
});
