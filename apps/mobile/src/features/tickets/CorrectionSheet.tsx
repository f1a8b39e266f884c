import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Callout } from '../../ui/Callout';
import { Sheet } from '../../ui/Sheet';
import { useSubmit } from './use-submit';
import { WhoseCut } from './WhoseCut';

/** Changes whose cut a ticket was, which can be done until its survey is answered. */
export function CorrectionSheet({ ticketId, onClose }: { ticketId: string; onClose: () => void }): ReactNode {
  const t = useStrings(ticketStrings);
  const common = useStrings(commonStrings);
  const { send, busy, failure } = useSubmit(onClose);
  return (
    <Sheet title={t.whoFor} onClose={onClose}>
      {failure && <Callout tone="danger" text={failure} />}
      <WhoseCut
        confirmLabel={common.save}
        busy={busy}
        onChoose={(whose) => send({ kind: 'correction', ticketId, whose })}
      />
    </Sheet>
  );
}
