import * as Haptics from 'expo-haptics';

const STYLES = { tap: Haptics.ImpactFeedbackStyle.Light, thud: Haptics.ImpactFeedbackStyle.Heavy };

/** A phone without a motor refuses, which is no failure of the screen's. */
export function feel(kind: keyof typeof STYLES): void {
  Haptics.impactAsync(STYLES[kind]).catch(() => {});
}
