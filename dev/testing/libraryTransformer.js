/** A Jest transformer for libraries that need only their TypeScript, JSX and imports compiled. */
const { transformSync } = require('esbuild');

module.exports = {
  process(source, path, { config }) {
    const { code } = transformSync(source, {
      sourcefile: path,
      loader: path.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
    });
    return { code };
  },
};
