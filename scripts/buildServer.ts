import { build } from 'esbuild';
import serverPackage from '../server/package.json';

// Workspace packages are TypeScript source, so they are bundled. The rest load from node_modules.
const externalPackages = Object.keys(serverPackage.dependencies).filter(
  (name) => !name.startsWith('@cake-market/'),
);

await build({
  entryPoints: { main: 'server/main.ts', operator: 'server/operator/main.ts' },
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: externalPackages,
  logLevel: 'warning',
});
