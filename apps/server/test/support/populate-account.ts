import { randomUUID } from 'node:crypto';
import type { AnalyzeScanResponse, ToyRescue } from '@kids-stem/domain';
import { buildActiveProject, buildPart, buildTimestamp } from './builders';
import { readSuccessBody, type TestUser } from './test-user';

/** Creates one resource of every kind through the API. `proUser` needs a Pro plan. */
export async function populateAccount(proUser: TestUser) {
  const scanId = randomUUID();
  const { items } = readSuccessBody<AnalyzeScanResponse>(await proUser.scanPhoto(scanId));
  const project = await proUser.saveProject();
  const part = buildPart({ photoKey: await proUser.uploadPhoto('part') });
  const activeProject = buildActiveProject(project.id, {
    status: 'completed',
    completedAt: buildTimestamp(0),
    photoKey: await proUser.uploadPhoto('completion'),
    note: 'It stood up!',
    predictedValue: 30,
    measurements: [24.5, 31],
  });
  await proUser.syncChanges({ parts: [part], activeProjects: [activeProject] });
  const rescue = readSuccessBody<ToyRescue>(
    await proUser.sendRequest('POST', '/v1/rescue-toy', {
      id: randomUUID(),
      toyName: 'pull-back car',
      imageKey: await proUser.uploadPhoto('toy'),
      hazardCheck: { stopConditions: [] },
    }),
  );
  return { scanId, items, project, part, activeProject, rescue };
}
