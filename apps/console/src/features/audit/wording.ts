import type { AuditEntry } from '@salon/contract/audit';
import { actionStrings, actorStrings, fieldStrings } from '@salon/frontend/audit-words';
import { useMemo } from 'react';
import { storeLabel, useMyStores } from '../../data/stores.ts';
import { auditStrings } from '../../strings/audit.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';

const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

export interface AuditWording {
  actor(entry: AuditEntry): string;
  action(entry: AuditEntry): string;
  /** A store's code gains its name. Anything else stays as it is. */
  store(text: string): string;
  field(path: string): string;
  value(value: unknown): string;
}

export function useAuditWording(): AuditWording {
  const t = useStrings(auditStrings);
  const actors: Record<string, string> = useStrings(actorStrings);
  const actions: Record<string, string> = useStrings(actionStrings);
  const fields: Record<string, string> = useStrings(fieldStrings);
  const format = useFormat();
  const { stores } = useMyStores();
  const labels = useMemo(() => new Map(stores?.map((each) => [each.code, storeLabel(each)])), [stores]);
  const store = (text: string): string => labels.get(text) ?? text;

  function value(shown: unknown): string {
    if (typeof shown === 'boolean') return shown ? t.yes : t.no;
    if (typeof shown === 'string' && INSTANT.test(shown) && Date.parse(shown))
      return format.fullDateTime(shown);
    if (typeof shown !== 'object' || shown === null) return String(shown ?? '');
    return Object.values(shown)
      .map(value)
      .filter(Boolean)
      .join(Array.isArray(shown) ? ', ' : ' ');
  }

  return {
    actor: ({ actor }) => actors[actor] ?? actor,
    action: ({ action }) => actions[action] ?? action,
    store,
    field: (path) =>
      path
        .split('.')
        .map((part) => fields[part] ?? store(part))
        .join(' · '),
    value: (shown) => value(shown) || '–',
  };
}
