import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context, type BuildContext, type Plugin } from 'esbuild';

import { bundleOptions, functionsManifest } from '../../backend/scripts/bundle-options';
import { rootDirectory, type Stack } from './stack';

/** esbuild deletes its output after a failed rebuild. This keeps the last good bundle instead. */
function createWriterPlugin(): Plugin {
  let writtenHash: string | undefined;
  return {
    name: 'write-changed-bundle',
    setup(build): void {
      build.onEnd(({ outputFiles }) => {
        const bundle = outputFiles?.[0];
        if (!bundle || bundle.hash === writtenHash) return;
        writeFileSync(bundle.path, bundle.contents);
        writtenHash = bundle.hash;
      });
    },
  };
}

/** Bundles the dev entry once, and returns the bundler so that the caller can watch. */
export async function bundleFunctions(
  { functionsDirectory }: Stack,
  entryFile = 'dev/backend/index.ts'
): Promise<BuildContext> {
  mkdirSync(functionsDirectory, { recursive: true });
  writeFileSync(path.join(functionsDirectory, 'package.json'), JSON.stringify(functionsManifest));
  const bundler = await context({
    ...bundleOptions,
    entryPoints: [path.join(rootDirectory, entryFile)],
    outfile: path.join(functionsDirectory, functionsManifest.main),
    write: false,
    plugins: [createWriterPlugin()],
  });
  await bundler.rebuild();
  return bundler;
}
