import { findDevelopmentSources } from './development-sources';
import { exportBundle, PLATFORMS, RELEASE_ENTRY } from './export-bundle';

for (const platform of PLATFORMS) {
  const { byteCount, sources } = await exportBundle(RELEASE_ENTRY, platform);
  if (!sources.includes('/apps/mobile/index.tsx')) {
    throw new Error(`The ${platform} source map does not list /apps/mobile/index.tsx`);
  }
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, no development source`);
}
