import type { ReactNode } from 'react';
import { Slip } from '../../ui/Slip';
import { useColors } from '../../ui/theme';
import { CheckInRow } from './CheckInRow';
import { useCheckIn } from './use-check-in';

/** The way back to a live check-in. */
export function CheckInBanner(): ReactNode {
  const colors = useColors();
  const latest = useCheckIn();
  if (!latest.live) return null;
  return (
    <Slip bare style={{ borderColor: colors.accent }}>
      <CheckInRow {...latest} />
    </Slip>
  );
}
