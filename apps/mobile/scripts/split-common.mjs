import { runInNewContext } from 'node:vm';

/** @typedef {{ id: number, needs: number[], source: string }} Module */

/**
 * The modules that a Metro script defines. Defining a module does not run it.
 * @param {string} script
 * @returns {Module[]}
 */
function modulesOf(script) {
  /** @type {Module[]} */
  const modules = [];
  runInNewContext(script, {
    __r() {},
    /** @type {(factory: Function, id: number, dependencies: Record<string, number>) => void} */
    __d: (factory, id, dependencies) =>
      modules.push({
        id,
        needs: Object.values(dependencies).filter(Number.isInteger),
        source: `__d(${factory},${id},${JSON.stringify(dependencies)});`,
      }),
  });
  return modules;
}

/**
 * Metro puts every module that any two routes share into one script.
 * This parts it into what the `starting` scripts reach, and the rest.
 * @param {string} common
 * @param {string[]} starting
 * @returns {{ now: string, later: string }}
 */
export function splitCommon(common, starting) {
  const shared = new Map(modulesOf(common).map((module) => [module.id, module]));
  const reached = new Set(starting.flatMap(modulesOf).flatMap(({ needs }) => needs));
  for (const id of reached) for (const needed of shared.get(id)?.needs ?? []) reached.add(needed);
  /** @type {(isReached: boolean) => string} */
  const script = (isReached) =>
    [...shared.values()]
      .filter(({ id }) => reached.has(id) === isReached)
      .map(({ source }) => source)
      .join('\n');
  return { now: script(true), later: script(false) };
}
