import type { ColorName } from '@salon/frontend/palette';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useColors } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({ icon: Drawing, size = 20, color = 'ink', filled }: Props): ReactNode {
  const colors = useColors();
  return <Drawing size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} strokeWidth={2} />;
}
