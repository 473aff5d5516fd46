import {
  memoizeByIdentity,
  type MatchProjectsResponse,
  type ProjectMatch,
} from '@kids-stem/domain';
import { getCatalogEntry } from '../catalog/get-catalog-entry';
import type { Catalog } from '../catalog/load-catalog';

/** Returns the JSON of a non-empty object without its braces. */
function serializeFields(fields: object): string {
  return JSON.stringify(fields).slice(1, -1);
}

const serializeSharedFields = memoizeByIdentity(serializeFields);

function serializeMatch(catalog: Catalog, match: ProjectMatch): string {
  const { id, coverage, isCompleted } = match;
  const summary = serializeSharedFields(getCatalogEntry(catalog, id).summary);
  const materials = match.materials.map((material) => `{${serializeSharedFields(material)}}`);
  return `{${summary},"coverage":${coverage},"isCompleted":${isCompleted},"materials":[${materials.join()}]}`;
}

/**
 * Equivalent to `JSON.stringify(response)`. Summaries and most materials are objects that requests
 * share, and they make up most of a response, so their JSON is cached.
 */
export function serializeMatches(
  catalog: Catalog,
  { projects, ...fields }: MatchProjectsResponse,
): string {
  const matches = projects.map((match) => serializeMatch(catalog, match));
  return `{${serializeFields(fields)},"projects":[${matches.join()}]}`;
}
