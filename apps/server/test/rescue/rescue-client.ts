import { randomUUID } from 'node:crypto';
import type { ToyRescue } from '@kids-stem/domain';
import { readSuccessBody, type TestUser } from '../support/test-user';

export const PASSED_CHECK = { hazardCheck: { stopConditions: [] } };

export const WITHHELD_CONTENT = {
  steps: [],
  stepDetails: [],
  symptoms: [],
  reassemblySteps: [],
  toolIds: [],
  candidateParts: [],
};

/** Returns the requests for one rescue, by default of a pull-back car. */
export async function createRescueClient(user: TestUser) {
  const defaults = {
    id: randomUUID(),
    toyName: 'pull-back car',
    imageKey: await user.uploadPhoto('toy'),
  };
  return {
    async save(fields: object = {}): Promise<ToyRescue> {
      return readSuccessBody(
        await user.sendRequest('POST', '/v1/rescue-toy', { ...defaults, ...fields }),
      );
    },
    update: (fields: object) => user.sendRequest('PATCH', `/v1/toy-rescues/${defaults.id}`, fields),
    async read(): Promise<ToyRescue | undefined> {
      const rescues = readSuccessBody<ToyRescue[]>(
        await user.sendRequest('GET', '/v1/toy-rescues'),
      );
      return rescues.find(({ id }) => id === defaults.id);
    },
  };
}
