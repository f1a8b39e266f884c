import { join } from 'node:path';
import { pathOf } from '@salon/contract/client';
import { getInbox } from '@salon/contract/demo';
import { pairDevice } from '@salon/contract/devices';
import { Refusal } from '@salon/contract/errors';
import { createSyncFn } from 'synckit';

let thread = null;
let aheadMs = 0;
let changeListener = () => {};

/** Each call blocks until the server has answered, so that no reply depends on a race with Jest's timers. */
export function ask(command, ...args) {
  thread ??= createSyncFn(join(__dirname, '../../../../.tools/native-server/server-thread.mjs'));
  const reply = thread(JSON.stringify({ command, args, nowMs: server.now() }));
  if (command === 'runJob' || (command === 'request' && args[1].method !== 'GET')) changeListener();
  return reply && JSON.parse(reply);
}

export function onServerChange(listener) {
  changeListener = listener;
}

function call(token, endpoint, input = {}) {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const init = { method: endpoint.method, headers, body: endpoint.body && JSON.stringify(input.body) };
  const { status, text } = ask('request', pathOf(endpoint, input), init);
  const reply = text ? JSON.parse(text) : undefined;
  if (status >= 400) throw new Refusal(reply.error.code, reply.error.message, reply.error.details);
  return reply;
}

/** The real server, as other people use it. It starts empty at its first use in a test, and its clock follows Jest's. */
export const server = {
  now: () => Date.now() + aheadMs,
  /** Leaves the phone's clock as it is. Once the server has started, only move it forward. */
  setClock(instant) {
    aheadMs = new Date(instant).getTime() - Date.now();
  },
  call: (endpoint, input) => call(null, endpoint, input),
  /** This customer, on another device. */
  as: (email) => (endpoint, input) => call(ask('tokenOf', email), endpoint, input),
  admin: (endpoint, input) => server.as('admin@example.com')(endpoint, input),
  /** Pairs a counter, and gives its way of calling. */
  counter(code) {
    const { deviceKey } = server.admin(pairDevice, { params: { code }, body: { name: 'Counter' } });
    return (endpoint, input) => call(deviceKey, endpoint, input);
  },
  inbox: (to) => server.call(getInbox, { query: { to } }).messages,
  codeFor: (email) => server.inbox(email).findLast(({ code }) => code).code,
  /** `hours` and `special` are written as in a sheet. By default it is in Tokyo and never closes. */
  addStore: (code, fields = {}) => ask('addStore', code, fields),
  addSamples: (samples) => ask('addSamples', samples),
  addAnswers: (answers) => ask('addAnswers', answers),
  addModel: (traits) => ask('addModel', traits),
  runJob: (name) => ask('runJob', name),
  reset() {
    aheadMs = 0;
    if (thread) ask('stop');
  },
  end() {
    if (thread) ask('end');
  },
};
