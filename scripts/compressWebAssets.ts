import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

const WEB_ROOT = 'app/dist/web';
const COMPRESSIBLE_FILE = /\.(?:js|css|ttf)$/;

// The server sends these precompressed variants. Browsers accept Brotli only over HTTPS.
const fileNames = await readdir(WEB_ROOT, { recursive: true });
for (const fileName of fileNames.filter((name) => COMPRESSIBLE_FILE.test(name))) {
  const path = join(WEB_ROOT, fileName);
  const content = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(content));
  await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
}
