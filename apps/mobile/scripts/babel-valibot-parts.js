/**
 * Lets Expo's tree shaking drop the parts of valibot that the app does not use, which is most of it.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = ({ types }) => ({
  name: 'valibot-parts',
  visitor: {
    // Expo takes the `part` in valibot's `export { part }` for a use, unless it is declared under another name.
    ExportSpecifier({ node, scope }, { filename }) {
      const binding = scope.getBinding(node.local.name);
      if (!binding || !filename?.includes('/node_modules/valibot/')) return;
      const name = `${node.local.name}$part`;
      for (const use of [binding.identifier, ...binding.referencePaths.map((path) => path.node)])
        if (types.isIdentifier(use)) use.name = name;
    },
    // Expo keeps the whole of a namespace, so each `v.part` of `import * as v` becomes a named import.
    Program(program) {
      for (const { path, referencePaths } of Object.values(program.scope.bindings)) {
        const declaration = path.parentPath;
        if (!path.isImportNamespaceSpecifier() || !declaration?.isImportDeclaration()) continue;
        if (declaration.node.source.value !== 'valibot') continue;
        /** @type {Map<string, string>} */
        const locals = new Map();
        for (const { parentPath: use } of referencePaths) {
          if (!use?.isMemberExpression({ computed: false })) continue;
          const part = use.get('property').toString();
          const local = locals.get(part) ?? program.scope.generateUid(part);
          locals.set(part, local);
          use.replaceWith(types.identifier(local));
        }
        const parts = [...locals].map(([part, local]) =>
          types.importSpecifier(types.identifier(local), types.identifier(part)),
        );
        // TypeScript's plugin drops the namespace once only types use it.
        declaration.insertAfter(types.importDeclaration(parts, types.stringLiteral('valibot')));
        program.scope.crawl();
      }
    },
  },
});
