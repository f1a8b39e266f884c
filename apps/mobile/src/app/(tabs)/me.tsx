import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export default function MeTab(): ReactNode {
  return <Screen title="Me">{null}</Screen>;
}
