export type ExportPlatform = 'ios' | 'android' | 'web';

/** Throws unless `sources`, relative to the repository root, hold only `platform`'s own side. */
export function checkExportSources(platform: ExportPlatform, sources: string[]): void {
  const [ownSide, otherSide] = platform === 'web' ? ['portal', 'patient'] : ['patient', 'portal'];
  if (!sources.some((source) => source.startsWith(`/mobile/app/${ownSide}/`))) {
    throw new Error(`The source maps of the ${platform} export name no ${ownSide} route.`);
  }

  const forbiddenDirectories = ['/dev/', '/mobile/test-support/', `/mobile/app/${otherSide}/`];
  const forbiddenSources = sources.filter((source) =>
    forbiddenDirectories.some((directory) => source.startsWith(directory))
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} export includes ${forbiddenSources.join(', ')}.`);
  }
}
