import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { OutputFile } from 'esbuild';
import type { RequestHandler } from 'express';
import { found } from '../utils/httpError';

const FOLDER = fileURLToPath(new URL('../../viewer', import.meta.url));

/** Like the rest of the server, the pages need no build step: they are bundled when they are first asked for. */
async function bundle() {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: FOLDER,
    entryPoints: ['live.ts', 'invite.ts', 'care.ts', 'style.css', 'care.css'],
    outdir: 'bundled',
    write: false,
    bundle: true,
    minify: true,
    target: 'es2020',
    loader: { '.png': 'empty' },
  });
  return outputFiles;
}

export function viewerController() {
  let bundled: Promise<OutputFile[]> | undefined;

  const page =
    (name: string): RequestHandler =>
    (_request, response) =>
      response.sendFile(`${name}.html`, { root: FOLDER });

  const asset: RequestHandler = async (request, response) => {
    bundled ??= bundle().catch((error: unknown) => {
      bundled = undefined;
      throw error;
    });
    const file = found((await bundled).find((each) => path.basename(each.path) === request.params.file));
    response
      .type(path.extname(file.path))
      .set({ 'Cache-Control': 'no-cache', ETag: `"${file.hash}"` })
      .send(file.text);
  };

  return { page, asset };
}
