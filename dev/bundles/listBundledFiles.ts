import { readdirSync, readFileSync } from 'node:fs';
import { dirname, isAbsolute, join, relative, resolve, sep } from 'node:path';

/** Lists the sources in every source map under `outputDirectory`, relative to `root`. */
export function listBundledFiles(root: string, outputDirectory: string): string[] {
  const mapPaths = readdirSync(resolve(root, outputDirectory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((name) => name.endsWith('.map'))
    .map((name) => resolve(root, outputDirectory, name));

  return mapPaths.flatMap((mapPath) => {
    const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
    return sources.map((source) => {
      // Metro's paths start at the repository root; esbuild's are relative to the source map.
      const baseDirectory = isAbsolute(source) ? root : dirname(mapPath);
      return relative(root, join(baseDirectory, source.replace(root, ''))).replaceAll(sep, '/');
    });
  });
}
