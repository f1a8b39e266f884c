import { CLOSURE_REASONS, type Closure, type ClosureReason } from '@salon/domain/line/check-in';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../../strings/common.ts';
import { closingStrings } from '../../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../../strings/language.ts';
import { CLOSURE_PHRASES, sayIn } from '../../../strings/phrases.ts';
import { Dialog } from '../Dialog.tsx';

interface Props {
  inLine: number;
  onConfirm: (closure: Closure) => void;
  onClose: () => void;
}

export function CloseNowDialog({ inLine, onConfirm, onClose }: Props): ReactNode {
  const t = useStrings(closingStrings);
  const common = useStrings(commonStrings);
  const sayReason = sayIn(CLOSURE_PHRASES, useLanguage());
  const [reason, setReason] = useState<ClosureReason>(CLOSURE_REASONS[0]);
  const [serving, setServing] = useState(true);
  return (
    <Dialog label={t.closeNow} onClose={onClose}>
      <h2>{t.closeNow}</h2>
      <p>{t.effect}</p>
      <label className="stack tight">
        {t.reason}
        <select value={reason} onChange={(event) => setReason(event.target.value as ClosureReason)}>
          {CLOSURE_REASONS.map((each) => (
            <option key={each} value={each}>
              {sayReason(each)}
            </option>
          ))}
        </select>
      </label>
      {inLine > 0 && (
        <fieldset>
          <legend>{t.inLine(inLine)}</legend>
          {[true, false].map((choice) => (
            <label key={String(choice)} className="choice">
              <input
                type="radio"
                name="serving"
                checked={serving === choice}
                onChange={() => setServing(choice)}
              />
              {choice ? t.serve : t.tell}
            </label>
          ))}
        </fieldset>
      )}
      <div className="buttons">
        <button type="button" onClick={onClose}>
          {common.cancel}
        </button>
        <button type="button" className="primary" onClick={() => onConfirm({ reason, serving })}>
          {t.closeStore}
        </button>
      </div>
    </Dialog>
  );
}
