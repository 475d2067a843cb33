import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface PreviewServer {
  url: string;
  stopServer: () => Promise<void>;
}

/**
 * Builds the preview and serves it on a free loopback port. A `development` build keeps
 * React's warnings, and loads much faster than the unbundled modules of `npm run dev`.
 */
export async function startPreviewServer(
  mode: 'development' | 'production',
): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'yamloft-preview-'));
  const config = {
    root: 'dev',
    mode,
    logLevel: 'error',
    build: { outDir, minify: mode === 'production' },
  } as const;
  process.env.NODE_ENV = mode;
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0],
    async stopServer() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
