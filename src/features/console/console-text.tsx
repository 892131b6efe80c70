import type { ComponentProps } from 'react';

import { Text } from '@/components/ui';

type ConsoleTextProps = ComponentProps<typeof Text> & { size: number };

/** Text at a size computed to fill its fixed box, which the system text size would overflow. */
export function ConsoleText({ size, style, ...props }: ConsoleTextProps) {
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      align="center"
      {...props}
      style={[{ fontSize: size, lineHeight: Math.ceil(size * 1.2) }, style]}
    />
  );
}
