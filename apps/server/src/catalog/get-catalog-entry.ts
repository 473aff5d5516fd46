import { ApiError } from '../http/api-error';
import type { Catalog, CatalogEntry } from './load-catalog';

export function getCatalogEntry(catalog: Catalog, catalogProjectId: string): CatalogEntry {
  const entry = catalog.entriesById.get(catalogProjectId);
  if (!entry) throw new ApiError('not_found', `no catalog project has id ${catalogProjectId}`);
  return entry;
}
