import { isDeepStrictEqual } from 'node:util';
import type { Closure } from '@salon/domain/line/check-in';
import type { Device, Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { changeLine, write } from './change-line.ts';
import { CLOSURES_TOPIC, tapEach } from './store-line.ts';

/** Close now, or with null, reopen. Places that a closure cancelled stay cancelled, since their holders were told. */
export function setClosure(
  deps: Deps,
  actor: Operator | Device,
  code: string,
  closure: Closure | null,
): Promise<void> {
  return write(deps, code, async (writing) => {
    let before: Closure | null = null;
    await changeLine(writing, code, (line, nowMs) => {
      before = line.closure;
      return tapEach({ ...line, closure }, () => closure?.serving === false, 'close', nowMs);
    });
    if (isDeepStrictEqual(before, closure)) return;
    const action = closure ? 'line.close' : 'line.reopen';
    await audit(writing.tx, {
      actor,
      action,
      subject: code,
      storeCodes: [code],
      before,
      after: closure,
      nowMs: deps.clock.now(),
    });
    writing.announce(CLOSURES_TOPIC, code);
  });
}
