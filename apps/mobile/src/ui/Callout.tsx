import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type Glyph, Icon } from './Icon';
import { Column, Inline } from './layout';
import { Slip } from './Slip';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

const TONES = {
  info: { color: 'inkSoft', icon: Info },
  good: { color: 'good', icon: CircleCheck },
  warn: { color: 'warn', icon: TriangleAlert },
  danger: { color: 'danger', icon: CircleAlert },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: Glyph;
  /** What to do about it: a Link or a compact Button. */
  children?: ReactNode;
}

/** A message in the flow of a screen, which screen readers announce. */
export function Callout({ text, tone = 'info', icon, children }: Props): ReactNode {
  const colors = useColors();
  const { color, icon: usual } = TONES[tone];
  return (
    <Slip
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[{ padding: SPACE.m }, tone !== 'info' && { borderColor: colors[color] }]}
    >
      <Inline align="flex-start">
        <Icon icon={icon ?? usual} color={color} />
        <Column gap="xs" grow>
          <Text variant="small">{text}</Text>
          {children}
        </Column>
      </Inline>
    </Slip>
  );
}
