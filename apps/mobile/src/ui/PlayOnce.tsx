import { MotiView } from 'moti';
import { type ComponentProps, type ReactNode, useState } from 'react';

/** moti starts a sequence again whenever it is handed a new object, so this keeps the first. */
export default function PlayOnce({
  from,
  animate,
  transition,
  ...view
}: ComponentProps<typeof MotiView>): ReactNode {
  const [motion] = useState({ from, animate, transition });
  return <MotiView {...view} {...motion} />;
}
