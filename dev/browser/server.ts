import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CommonServerOptions, InlineConfig, ProxyOptions } from 'vite';

interface PreviewSettings {
  /** 0 takes a free one. */
  port: number;
  /** Where `/api/*` leads. */
  apiUrl?: string;
  /** Where `/inbox` leads. */
  inboxUrl?: string;
}

interface Preview {
  url: string;
  stop(): Promise<void>;
}

const CONFIG: InlineConfig = { root: __dirname, logLevel: 'warn' };

function forward(prefix: string, target?: string): Record<string, ProxyOptions> {
  return target ? { [prefix]: { target, rewrite: url => url.slice(prefix.length) || '/' } } : {};
}

function serverOptions({ port, apiUrl, inboxUrl }: PreviewSettings): CommonServerOptions {
  const proxy = { ...forward('/api', apiUrl), ...forward('/inbox', inboxUrl) };
  return { port, strictPort: true, proxy };
}

/** Serves the app from its source, and applies each edit as it is saved. */
export async function startPreview(settings: PreviewSettings): Promise<Preview> {
  const { createServer } = await import('vite');
  const server = await createServer({ ...CONFIG, server: serverOptions(settings) });
  await server.listen().catch(async error => {
    await server.close();
    throw error;
  });
  return { url: server.resolvedUrls!.local[0], stop: () => server.close() };
}

/** Serves a production build, for tests and benchmarks. */
export async function startBuiltPreview(settings: PreviewSettings): Promise<Preview> {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'hanken-preview-'));
  await build({ ...CONFIG, build: { outDir } });
  const server = await preview({ ...CONFIG, build: { outDir }, preview: serverOptions(settings) });
  return {
    url: server.resolvedUrls!.local[0],
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
