import path from 'node:path';
import { findDevelopmentSources } from './development-sources';
import { exportBundles } from './export-bundles';

const RELEASE_ENTRY = '/apps/mobile/index.tsx';

const bundles = exportBundles(path.join(import.meta.dirname, '../../apps/mobile'));

for (const { platform, byteCount, sources } of bundles) {
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY}`);
  }
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, no development source`);
}
