import { randomUUID } from 'node:crypto';
import { stopConditionSchema } from '@kids-stem/domain';
import { describe, expect } from 'vitest';
import { updateProfile } from '../../src/profile/profile-repository';
import { expectError } from '../support/assertions';
import { test as serverTest } from '../support/fixtures';
import { createRescueClient, PASSED_CHECK, WITHHELD_CONTENT } from './rescue-client';

const STOPPED_CHECK = { hazardCheck: { stopConditions: ['laser'] } };
const STEP_PICTURE = { imageKey: 'catalog/toys/pull-back-car/step-1.webp' };

const test = serverTest.extend('rescue', ({ proUser }) => createRescueClient(proUser));

describe('on the free plan', () => {
  test.for([
    ['POST', '/v1/rescue-toy'],
    ['GET', '/v1/toy-rescues'],
    ['PATCH', `/v1/toy-rescues/${randomUUID()}`],
  ] as const)('%s returns 402', async ([method, url], { user }) => {
    expectError(await user.sendRequest(method, url), 'pro_required');
  });

  test('a disassembly picture of an earlier rescue is not signed', async ({
    server,
    proUser,
    rescue,
  }) => {
    await rescue.save(PASSED_CHECK);
    await updateProfile(server.database, proUser.id, { plan: 'free' });

    expectError(
      await proUser.sendRequest('POST', '/v1/media/sign-url', STEP_PICTURE),
      'pro_required',
    );
  });
});

describe('before the hazard check', () => {
  test('suggests the toy type from the name', async ({ rescue }) => {
    expect((await rescue.save({ toyName: 'windup duck' })).toyType).toBe('wind-up-toy');
  });

  test('keeps a corrected toy type when the next request omits it', async ({ rescue }) => {
    await rescue.save({ toyType: 'battery-train' });

    expect((await rescue.save()).toyType).toBe('battery-train');
  });

  test('lists the button cell, magnet and spring hazards', async ({ rescue }) => {
    const { hazards } = await rescue.save();

    expect(hazards.map((hazard) => hazard.split(':')[0])).toEqual([
      'Button cells',
      'Magnets',
      'Springs',
    ]);
  });

  test('withholds steps, fixes and parts', async ({ rescue }) => {
    expect(await rescue.save()).toMatchObject({ isHazardChecked: false, ...WITHHELD_CONTENT });
  });

  test.for([{ decision: 'reuse' }, { symptom: 'wheel-stuck' }])(
    'refuses %j',
    async (update, { rescue }) => {
      await rescue.save();

      expectError(await rescue.update(update), 'hazard_check_required');
    },
  );

  test('refuses to sign a disassembly picture', async ({ proUser, rescue }) => {
    await rescue.save();

    expectError(
      await proUser.sendRequest('POST', '/v1/media/sign-url', STEP_PICTURE),
      'hazard_check_required',
    );
  });
});

describe('after a passed hazard check', () => {
  test('returns steps, fixes and parts', async ({ rescue }) => {
    const { steps, symptoms, candidateParts } = await rescue.save(PASSED_CHECK);

    expect(steps[1]).toBe('Undo the screws and lift off the body.');
    expect(symptoms[0].fixes).toEqual(['Fit new batteries.', 'Clean the contacts.']);
    expect(candidateParts[0]).toMatchObject({
      name: 'toy wheel',
      category: 'toy_part',
      condition: 'good',
    });
  });

  test('serves the step pictures by their signed URLs', async ({ server, rescue }) => {
    const { stepDetails } = await rescue.save(PASSED_CHECK);

    expect((await server.app.inject(stepDetails[0].imageUrl)).statusCode).toBe(200);
  });

  test.for([
    ['pull-back-car', 200],
    ['wind-up-toy', 409],
  ])(
    'answers sign-url for a picture of %s with %i',
    async ([toyType, expectedStatus], { proUser, rescue }) => {
      await rescue.save(PASSED_CHECK);
      const body = { imageKey: `catalog/toys/${toyType}/step-1.webp` };

      expect((await proUser.sendRequest('POST', '/v1/media/sign-url', body)).statusCode).toBe(
        expectedStatus,
      );
    },
  );

  test('requires a new check for another toy type', async ({ rescue }) => {
    await rescue.save(PASSED_CHECK);

    expect(await rescue.save({ toyType: 'wind-up-toy' })).toMatchObject(WITHHELD_CONTENT);
  });

  test.for(['repair', 'recycle', 'reuse'])(
    'stores the symptom and then the decision %s',
    async (decision, { rescue }) => {
      await rescue.save(PASSED_CHECK);

      await rescue.update({ symptom: 'wheel-stuck' });
      await rescue.update({ decision });

      expect(await rescue.read()).toMatchObject({ symptom: 'wheel-stuck', decision });
    },
  );

  test('refuses a symptom that the template does not have', async ({ rescue }) => {
    await rescue.save(PASSED_CHECK);

    expectError(await rescue.update({ symptom: 'absent' }), 'invalid_request', 'absent');
  });
});

describe('under a stop condition', () => {
  test.for(stopConditionSchema.options)(
    'withholds steps, fixes and parts for %s',
    async (stopCondition, { rescue }) => {
      const stopConditions = [stopCondition];

      expect(await rescue.save({ hazardCheck: { stopConditions } })).toMatchObject({
        stopConditions,
        ...WITHHELD_CONTENT,
      });
    },
  );

  test.for(['drone', 'Kids Tablet', 'hoverboard', 'ride-on jeep'])(
    'the name %s overrides the answers',
    async (toyName, { rescue }) => {
      expect(
        await rescue.save({ toyName, toyType: 'pull-back-car', ...PASSED_CHECK }),
      ).toMatchObject(WITHHELD_CONTENT);
    },
  );

  test('keeps the condition when a later check omits it', async ({ rescue }) => {
    await rescue.save(STOPPED_CHECK);

    expect(await rescue.save(PASSED_CHECK)).toMatchObject({
      stopConditions: ['laser'],
      ...WITHHELD_CONTENT,
    });
  });

  test('keeps the condition against concurrent passed checks', async ({ rescue }) => {
    await Promise.all([STOPPED_CHECK, PASSED_CHECK, PASSED_CHECK].map(rescue.save));

    expect((await rescue.read()).stopConditions).toEqual(['laser']);
  });

  test.for([{ decision: 'reuse' }, { symptom: 'wheel-stuck' }])(
    'refuses %j',
    async (update, { rescue }) => {
      await rescue.save(STOPPED_CHECK);

      expectError(await rescue.update(update), 'rescue_stopped', 'laser');
    },
  );

  test.for(['repair', 'recycle'])('accepts the decision %s', async (decision, { rescue }) => {
    await rescue.save(STOPPED_CHECK);

    expect((await rescue.update({ decision })).json()).toMatchObject({
      decision,
      ...WITHHELD_CONTENT,
    });
  });

  test('resets an earlier reuse decision', async ({ rescue }) => {
    await rescue.save(PASSED_CHECK);
    await rescue.update({ decision: 'reuse' });

    expect((await rescue.save(STOPPED_CHECK)).decision).toBe('undecided');
  });

  test('refuses to sign a disassembly picture', async ({ proUser, rescue }) => {
    await rescue.save(STOPPED_CHECK);

    expectError(
      await proUser.sendRequest('POST', '/v1/media/sign-url', STEP_PICTURE),
      'hazard_check_required',
    );
  });
});

test('lists the newest rescue first', async ({ server, proUser, rescue }) => {
  await rescue.save({ toyName: 'older' });
  server.clock.advanceTime(1);
  await rescue.save({ id: randomUUID(), toyName: 'newer' });

  const response = await proUser.sendRequest('GET', '/v1/toy-rescues');

  expect(response.json()).toMatchObject([{ toyName: 'newer' }, { toyName: 'older' }]);
});
