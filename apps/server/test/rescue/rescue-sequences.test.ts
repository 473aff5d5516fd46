import { rescueDecisionSchema, stopConditionSchema } from '@kids-stem/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { signInUser } from '../support/test-user';
import { createRescueClient, WITHHELD_CONTENT } from './rescue-client';

const callArbitrary = fc.record({
  request: fc.record(
    {
      toyName: fc.constantFrom('pull-back car', 'windup duck', 'teddy', 'drone'),
      toyType: fc.constantFrom('pull-back-car', 'unknown'),
      hazardCheck: fc.record({
        stopConditions: fc.subarray(stopConditionSchema.options, { maxLength: 1 }),
      }),
    },
    { requiredKeys: [] },
  ),
  update: fc.record(
    {
      decision: fc.constantFrom(...rescueDecisionSchema.options),
      symptom: fc.constant('wheel-stuck'),
    },
    { requiredKeys: [] },
  ),
});

test('no call sequence yields disassembly content before a check or after a stop condition', async ({
  server,
}) => {
  const property = fc.asyncProperty(
    fc.array(callArbitrary, { minLength: 1, maxLength: 5 }),
    async (calls) => {
      const user = await signInUser(server, { plan: 'pro_lifetime' });
      const rescue = await createRescueClient(user);
      let isChecked = false;
      let isStopped = false;

      for (const { request, update } of calls) {
        isChecked ||= request.hazardCheck !== undefined;
        isStopped ||=
          request.toyName === 'drone' || request.hazardCheck?.stopConditions.length === 1;
        const savedRescue = await rescue.save(request);
        const updateResponse = await rescue.update(update);
        if (isChecked && !isStopped) continue;

        expect(savedRescue).toMatchObject(WITHHELD_CONTENT);
        if (updateResponse.statusCode === 200)
          expect(updateResponse.json()).toMatchObject(WITHHELD_CONTENT);
        expect(await rescue.read()).toMatchObject({
          ...WITHHELD_CONTENT,
          decision: expect.not.stringContaining('reuse'),
        });
        await expect(
          user.signUrl(`catalog/toys/${savedRescue.toyType}/step-1.webp`),
        ).rejects.toThrow('hazard_check_required');
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
