import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useRouteBuild, type Build } from '../projects/build';
import { BuildRecord } from './build-record';
import { Celebration } from './celebration';
import { planSubtraction, type Subtraction } from './plan-subtraction';
import { SubtractionSheet } from './subtraction-sheet';

export function CompletionScreen(): ReactElement {
  const build = useRouteBuild();
  if (!build) return <NotFoundScreen />;
  // Only the Guide completes a build, so a link to this route cannot pass an adult step.
  const { id, status } = build.activeProject;
  return status === 'completed' ? <Completion {...build} /> : <Redirect href={`/guide/${id}`} />;
}

function Completion(build: Build): ReactElement {
  const { activeProject, project } = build;
  const { store } = useAccount();
  const [offeredSubtractions, setOfferedSubtractions] = useState<Subtraction[] | null>(null);

  function finishBuild(): void {
    const subtractions = planSubtraction(project.materials, store.listParts());
    if (activeProject.isSubtractionResolved || subtractions.length === 0) returnHome();
    else setOfferedSubtractions(subtractions);
  }

  return (
    <BuildRecord {...build} introduction={<Celebration {...build} />} onSave={finishBuild}>
      {offeredSubtractions && (
        <SubtractionSheet
          activeProjectId={activeProject.id}
          subtractions={offeredSubtractions}
          onResolved={returnHome}
          onClose={() => setOfferedSubtractions(null)}
        />
      )}
    </BuildRecord>
  );
}

function returnHome(): void {
  router.dismissTo('/');
}
