import type { Chain, ChainSettings } from '@salon/contract/chain';
import { redraw } from '../../adapters/media/pictures.ts';
import { sha256 } from '../../base/sha256.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { type AuditActor, auditChange } from '../audit/audit.ts';
import { CHAIN_TOPIC, readChain } from './read-chain.ts';
import { chain } from './schema.ts';

/** Enough for a phone's icon. */
const LOGO_LONG_SIDE = 1_024;

type Row = typeof chain.$inferSelect;

function change(
  deps: Deps,
  actor: AuditActor,
  action: 'chain.update' | 'chain.logo',
  columns: (settings: Row['settings']) => Partial<Row>,
): Promise<Chain> {
  return transact(deps, async (tx, announce) => {
    await tx.insert(chain).values({}).onConflictDoNothing();
    const [stored] = await tx.select({ settings: chain.settings }).from(chain).for('update');
    const before = await readChain(tx);
    await tx.update(chain).set(columns(stored?.settings ?? {}));
    const after = await readChain(tx);
    await auditChange(tx, { actor, action, subject: after.name, before, after, nowMs: deps.clock.now() });
    announce(CHAIN_TOPIC);
    return after;
  });
}

export function changeSettings(
  deps: Deps,
  actor: AuditActor,
  wanted: Partial<ChainSettings>,
): Promise<Chain> {
  return change(deps, actor, 'chain.update', (settings) => ({ settings: { ...settings, ...wanted } }));
}

export async function changeLogo(deps: Deps, actor: AuditActor, file: Uint8Array | null): Promise<Chain> {
  const logo = file && (await redraw('The logo', file, LOGO_LONG_SIDE, (pixels) => pixels.png()));
  const logoHash = logo && sha256(logo).slice(0, 12);
  return change(deps, actor, 'chain.logo', () => ({ logo, logoHash }));
}
