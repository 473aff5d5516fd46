import fastifyStatic from '@fastify/static';
import {
  isPublicImageKey,
  MAX_UPLOAD_BYTES,
  parseUploadKey,
  signUrlRequestSchema,
  signUrlResponseSchema,
  uploadParamsSchema,
  uploadResponseSchema,
} from '@kids-stem/domain';
import { errorCodes } from 'fastify';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import type { App } from '../http/create-server';
import { authorizeImage } from './authorize-image';
import { normalizePhoto } from './normalize-photo';
import { createSignedUrl, isSignatureValid } from './signed-urls';
import { storeUpload } from './uploads';

const PUBLIC_CACHE_CONTROL = 'public, max-age=86400';
const PRIVATE_CACHE_CONTROL = 'private, no-store';

export function registerUploadRoute(app: App, dependencies: AppDependencies): void {
  app.register(async (scope: App) => {
    // The format is detected from the bytes, so Content-Type is ignored.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    scope.setErrorHandler((error) => {
      if (!(error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE)) throw error;
      throw new ApiError(
        'image_too_large',
        `the image must have at most ${MAX_UPLOAD_BYTES} bytes`,
      );
    });

    scope.put(
      '/v1/upload/:kind/:id',
      {
        bodyLimit: MAX_UPLOAD_BYTES,
        schema: {
          summary: 'Store a photo',
          description: 'The body is the bytes of a JPEG, PNG or WebP file.',
          params: uploadParamsSchema,
          response: { 200: uploadResponseSchema },
        },
      },
      async ({ profile, params, body }) => {
        const photo = await normalizePhoto(body as Buffer | undefined);
        const imageKey = await storeUpload(dependencies, { ...params, userId: profile.id }, photo);
        return { imageKey };
      },
    );
  });
}

export function registerSignUrlRoute(app: App, dependencies: AppDependencies): void {
  app.post(
    '/v1/media/sign-url',
    {
      schema: {
        summary: 'Create an image URL that is valid for 5 minutes',
        body: signUrlRequestSchema,
        response: { 200: signUrlResponseSchema },
      },
    },
    async ({ profile, body: { imageKey } }) => {
      await authorizeImage(dependencies, profile, imageKey);
      return { url: createSignedUrl(dependencies.config, imageKey, dependencies.clock.now()) };
    },
  );
}

export function registerDownloadRoute(app: App, dependencies: AppDependencies): void {
  const { config, catalog, mediaStore, clock } = dependencies;
  app.register(fastifyStatic, { root: catalog.imageDirectory, serve: false, cacheControl: false });

  app.get(
    '/v1/media/*',
    {
      schema: {
        summary: 'Download a cover, or any other image by its signed URL',
        security: [],
        params: z.object({ '*': z.string() }),
        querystring: z.object({ expires: z.string().optional(), signature: z.string().optional() }),
      },
    },
    async ({ params: { '*': imageKey }, query }, reply) => {
      // Only validated keys are ever signed, so this check also excludes path traversal.
      const isPublic = isPublicImageKey(imageKey);
      if (!isPublic && !isSignatureValid(config, imageKey, query, clock.now())) {
        throw new ApiError('not_found', 'signature is missing, invalid or expired');
      }

      reply.header('cache-control', isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL);
      if (!parseUploadKey(imageKey)) return reply.sendFile(imageKey.slice('catalog/'.length));

      const photo = await mediaStore.readImage(imageKey);
      return reply.type('image/jpeg').send(photo);
    },
  );
}
