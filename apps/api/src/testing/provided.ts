import 'vitest';

/** A migrated, empty database, which each test file copies. */
export type Template = { kind: 'embedded'; dataDir: string } | { kind: 'postgres'; name: string };

declare module 'vitest' {
  interface ProvidedContext {
    template: Template;
  }
}
