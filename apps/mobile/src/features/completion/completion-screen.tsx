import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useRouteBuild } from '../projects/build';
import { BuildRecord } from './build-record';
import { Celebration } from './celebration';
import { SubtractionOffer } from './subtraction-offer';

export function CompletionScreen(): ReactElement {
  const build = useRouteBuild();
  if (!build) return <NotFoundScreen />;
  // Only the Guide completes a build, so a link to this route cannot pass an adult step.
  if (build.activeProject.status !== 'completed')
    return <Redirect href={`/guide/${build.activeProject.id}`} />;

  return (
    <BuildRecord
      {...build}
      introduction={<Celebration {...build} />}
      onSave={() => router.dismissTo('/')}
    >
      <SubtractionOffer {...build} />
    </BuildRecord>
  );
}
