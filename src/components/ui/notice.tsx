import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { useAlertAnnouncement } from './use-alert-announcement';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

type NoticeProps = {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  /** Actions, shown below the message. */
  children?: ReactNode;
};

export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps) {
  const isProblem = tone === 'danger' || tone === 'warning';
  useAlertAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Card borderColor={isProblem ? tone : 'border'} style={styles.card}>
      <Row gap="md" role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
        <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={tone} />
        <Column fill gap="none">
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="caption" color={isProblem && !title ? 'text' : 'textSecondary'}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 14 } });
