import { profileSchema } from '@kids-stem/domain';
import { deleteSignInCode } from '../auth/sign-in-codes';
import { runTransaction } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { noContentResponse, type App } from '../http/create-server';
import { formatProfile } from './format-profile';
import { deleteProfile } from './profile-repository';

export function registerProfileRoutes(app: App, dependencies: AppDependencies): void {
  const { config, database, mediaStore, clock } = dependencies;

  app.get(
    '/v1/profile',
    { schema: { summary: 'Read the profile', response: { 200: profileSchema } } },
    ({ profile }) => formatProfile(profile, clock.now()),
  );

  app.delete(
    '/v1/profile',
    { schema: { summary: 'Delete the account, its rows and photos', response: noContentResponse } },
    async ({ profile }, reply) => {
      // The deletion commits only after the files are gone, so a failed request can be repeated.
      // Its row lock also excludes a concurrent upload.
      await runTransaction(database, async (transaction) => {
        if (profile.email) await deleteSignInCode(transaction, config.signingSecret, profile.email);
        await deleteProfile(transaction, profile.id);
        await mediaStore.deleteUserImages(profile.id);
      });
      return reply.status(204).send();
    },
  );
}
