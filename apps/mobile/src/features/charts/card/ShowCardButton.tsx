import type { Chart } from '@salon/domain/charts/chart';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Button } from '../../../ui/Button';
import { StylistView } from './StylistView';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { chart: Chart };

/** Opens a saved chart's cut card over the screen. */
export function ShowCardButton({ chart, ...button }: Props): ReactNode {
  const [showing, setShowing] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setShowing(true)} />
      {showing && <StylistView chart={chart} onClose={() => setShowing(false)} />}
    </>
  );
}
