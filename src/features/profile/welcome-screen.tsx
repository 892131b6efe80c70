import { StyleSheet } from 'react-native';

import { Button, Column, FieldMessage, Row, Screen, Text } from '@/components/ui';
import { Mark } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useSignOutMutation } from '@/queries/account';
import { spacing } from '@/theme';

import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

/** The first profile form. Saving it lets the root layout's guard open the tabs. */
export function WelcomeScreen() {
  const { control, saveProfile, saveError, isSaving } = useProfileForm();
  const signOut = useSignOutMutation();

  return (
    <Screen
      footer={
        <>
          <FieldMessage error={saveError} />
          <Button
            label={translate('profile.welcome.submit')}
            isLoading={isSaving}
            onPress={saveProfile}
          />
        </>
      }
    >
      <Column gap="xs" style={styles.header}>
        <Row gap="md">
          <Mark size={34} />
          <Text role="heading" variant="title">
            {translate('profile.welcome.title')}
          </Text>
        </Row>
        <Text variant="lead" color="textSecondary">
          {translate('profile.welcome.message')}
        </Text>
      </Column>
      <ProfileFields control={control} />
      <Button
        variant="text"
        label={translate('profile.welcome.switchAccount')}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
