const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcePath) =>
    transformSync(source, {
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      // Babel also drops a class field that has only a type.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: !/\.tsx?$/.test(sourcePath) } },
    }),
};
