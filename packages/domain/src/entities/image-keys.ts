import { z } from 'zod';

export const uploadKindSchema = z.enum(['scan', 'toy', 'part', 'completion']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

export interface UploadKeyFields {
  userId: string;
  kind: UploadKind;
  id: string;
}

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const UPLOAD_KEY = new RegExp(
  `^users/(${UUID_PATTERN})/(${uploadKindSchema.options.join('|')})/(${UUID_PATTERN})\\.jpg$`,
);
const CATALOG_IMAGE_KEY = /^catalog\/(projects|toys)\/[a-z0-9-]{1,80}\/(cover|step-\d{1,2})\.webp$/;

export const uploadKeySchema = z.string().regex(UPLOAD_KEY);
export const imageKeySchema = z.union([uploadKeySchema, z.string().regex(CATALOG_IMAGE_KEY)]);

export function formatUploadKey({ userId, kind, id }: UploadKeyFields): string {
  return `users/${userId}/${kind}/${id}.jpg`;
}

/** Returns null when `imageKey` is not the key of a user's upload. */
export function parseUploadKey(imageKey: string): UploadKeyFields | null {
  const [, userId, kind, id] = UPLOAD_KEY.exec(imageKey) ?? [];
  return userId && id ? { userId, kind: uploadKindSchema.parse(kind), id } : null;
}

export type CatalogSection = 'projects' | 'toys';

export function formatCoverImageKey(section: CatalogSection, id: string): string {
  return `catalog/${section}/${id}/cover.webp`;
}

/** `stepNumber` starts at 1. */
export function formatStepImageKey(
  section: CatalogSection,
  id: string,
  stepNumber: number,
): string {
  return `catalog/${section}/${id}/step-${stepNumber}.webp`;
}

/** Covers are served to anyone at `GET /v1/media/<imageKey>`. Other keys need a signed URL. */
export function isPublicImageKey(imageKey: string): boolean {
  return CATALOG_IMAGE_KEY.test(imageKey) && imageKey.endsWith('/cover.webp');
}
