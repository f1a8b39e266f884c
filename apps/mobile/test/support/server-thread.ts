// The real server, over HTTP and on Postgres, in a thread that `server.ts` calls and waits for.
import { runAsWorker } from 'synckit';
import { waitSamples } from '../../../api/src/features/waits/schema.ts';
import { addAnswers } from '../../../api/src/testing/answers.ts';
import { migratedDatabase } from '../../../api/src/testing/migrated-database.ts';
import { uploadModel } from '../../../api/src/testing/models.ts';
import { startSalon } from '../../../api/src/testing/salon.ts';
import { scratchLocation } from '../../../api/src/testing/scratch.ts';
import { signIn, signInAdmin } from '../../../api/src/testing/sign-in.ts';
import { everyDay, makeStore } from '../../../api/src/testing/stores.ts';

let template = null;
let salon = null;
const people = new Map();
const streams = new Map();

async function start(nowMs) {
  template ??= await migratedDatabase();
  const location = await scratchLocation(template);
  salon = await startSalon({ now: new Date(nowMs).toISOString(), location, config: { kind: 'real' } });
}

async function stop() {
  for (const stream of streams.values()) await stream.reader.cancel();
  streams.clear();
  people.clear();
  await salon?.stop();
  salon = null;
}

/** Reads a line's stream until it has said what the line now is. */
async function catchUp(stream) {
  const { version } = await (await fetch(salon.url + stream.path.replace(/\/events.*/, ''))).json();
  let text = '';
  while (!(stream.version >= version && (!text || text.endsWith('\n\n')))) {
    const { value, done } = await stream.reader.read();
    if (done) break;
    text += value;
    if (text.endsWith('\n\n')) stream.version = JSON.parse(text.split('data: ').at(-1)).version;
  }
  return text;
}

const commands = {
  async request(path, init) {
    const response = await fetch(salon.url + path, init);
    return { status: response.status, headers: [...response.headers], text: await response.text() };
  },
  async openStream(id, path) {
    const response = await fetch(salon.url + path);
    if (response.ok)
      streams.set(id, { path, reader: response.body.pipeThrough(new TextDecoderStream()).getReader() });
    return response.ok;
  },
  readStream: (id) => (streams.has(id) ? catchUp(streams.get(id)) : ''),
  async closeStream(id) {
    await streams.get(id)?.reader.cancel();
    streams.delete(id);
  },
  async tokenOf(email) {
    if (people.has(email)) return people.get(email).renew();
    people.set(email, await (email.startsWith('admin@') ? signInAdmin : signIn)(salon, email));
    return people.get(email).token;
  },
  addStore: (code, { hours = '00:00-24:00', special, ...fields } = {}) =>
    makeStore(salon.deps, code, { hours: everyDay(hours, special), ...fields }),
  addSamples: async (samples) => void (await salon.deps.db.insert(waitSamples).values(samples)),
  addAnswers: (answers) => addAnswers(salon.deps.db, answers),
  async addModel(traits) {
    const token = await commands.tokenOf('admin@example.com');
    const { id } = (await uploadModel(salon, token, 'model.jpg')).json;
    return (await salon.request('PATCH', `/operator/cut-models/${id}`, { token, body: traits })).json;
  },
  runJob: (name) => salon.runJob(name),
};

runAsWorker(async (message) => {
  const { command, args, nowMs } = JSON.parse(message);
  if (command === 'stop') return stop();
  if (command === 'end') return stop().then(() => template?.drop());
  if (!salon) await start(nowMs);
  await salon.clock.advanceTo(nowMs);
  return JSON.stringify(await commands[command](...args));
});
