import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

type DetailLineProps = { icon: IconName; text: string; numberOfLines?: number };

/** One line of secondary information after an icon, such as a date or a venue. */
export function DetailLine({ icon, text, numberOfLines }: DetailLineProps) {
  return (
    <Row style={styles.shrink}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={numberOfLines}
        style={styles.shrink}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
