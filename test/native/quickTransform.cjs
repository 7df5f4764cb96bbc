const { transformSync } = require('esbuild');

/** Compiles TypeScript for Jest. Babel would take a minute over the app and its libraries. */
exports.process = (source, sourcefile, { transformerConfig: { os } }) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.endsWith('.tsx') ? 'tsx' : 'ts',
    format: 'cjs',
    sourcemap: true,
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(os) },
    // As in Expo's Babel preset, a field that is only declared sets nothing.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
