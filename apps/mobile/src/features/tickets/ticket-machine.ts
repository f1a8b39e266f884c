import { SECOND_MS } from '@salon/domain/time/duration';
import { TICKET_STATES, type TicketState, type TicketTimes, ticketState } from '@salon/domain/visits/ticket';
import { assign, fromCallback, setup } from 'xstate';
import { onClockJump, serverNow } from '../../data/clock';
import { onForeground } from '../../data/online';

/** XState's own `after` stops while the app sleeps, so the machine is told the server's time instead. */
const clock = fromCallback(({ sendBack }) => {
  const tick = (): void => sendBack({ type: 'tick' });
  const timer = setInterval(tick, SECOND_MS);
  const stops = [onClockJump(tick), onForeground(tick), () => clearInterval(timer)];
  return () => {
    for (const stop of stops) stop();
  };
});

/** It may move to any other state, backwards too: the app can learn that its idea of the time was wrong. */
function follow(current: TicketState): {
  always: { target: TicketState; guard: { type: 'ruleSays'; params: TicketState } }[];
} {
  const others = TICKET_STATES.filter((state) => state !== current);
  return { always: others.map((state) => ({ target: state, guard: { type: 'ruleSays', params: state } })) };
}

/** Follows the domain's rule, and never decides a state itself. */
export const ticketMachine = setup({
  types: {} as {
    input: TicketTimes;
    context: { times: TicketTimes; nowMs: number };
    events: { type: 'tick' };
  },
  actors: { clock },
  guards: {
    ruleSays: ({ context }, state: TicketState) => ticketState(context.times, context.nowMs) === state,
  },
}).createMachine({
  context: ({ input }) => ({ times: input, nowMs: serverNow() }),
  invoke: { src: 'clock' },
  on: { tick: { actions: assign({ nowMs: () => serverNow() }) } },
  initial: 'waiting',
  states: {
    waiting: follow('waiting'),
    open: follow('open'),
    expired: follow('expired'),
    answered: { type: 'final' },
  },
});
