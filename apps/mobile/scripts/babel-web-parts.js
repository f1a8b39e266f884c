const PARTS = require('babel-plugin-react-native-web/src/moduleMap');

/**
 * Expo Router is CommonJS, and its `require('react-native')` brings all of react-native-web and runs it at start.
 * This turns each `ReactNative.Part` into a `require` of that part, as Expo's preset does for `import`.
 * A file that uses the module in any other way is left alone.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = ({ template }) => ({
  name: 'web-parts',
  visitor: {
    Program(program) {
      for (const { path, referencePaths } of Object.values(program.scope.bindings)) {
        if (!path.isVariableDeclarator() || !path.get('id').isIdentifier()) continue;
        const call = path.get('init');
        if (!call.isCallExpression() || !call.get('callee').isIdentifier({ name: 'require' })) continue;
        if (!call.get('arguments')[0]?.isStringLiteral({ value: 'react-native' })) continue;
        const uses = referencePaths.flatMap(({ parentPath }) =>
          parentPath?.isMemberExpression({ computed: false }) ? [parentPath] : [],
        );
        if (uses.length < referencePaths.length) continue;
        for (const use of uses) {
          const part = use.get('property').toString();
          const source = PARTS[part]
            ? `require('react-native-web/dist/exports/${part}').default`
            : 'undefined';
          use.replaceWith(template.expression.ast(source));
        }
        path.remove();
      }
    },
  },
});
