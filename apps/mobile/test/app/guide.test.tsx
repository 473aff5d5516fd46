import { setTimeout as delay } from 'node:timers/promises';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createId } from '../../src/account';
import { HOLD_DURATION_MS } from '../../src/ui/hold-button';
import { arrangeBuild } from '../support/arrangements';
import { arrangeAccount, createSignedInPhone, launchApp, restartApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  confirmAdultStep,
  holdAdultButton,
  openLink,
  pressButton,
  spyOnScrolling,
} from '../support/user-actions';

const ADULT_STEP_INDEX = 4;

const server = setUpTestServer();

async function openGuide({ currentStep = 0, isPro = false } = {}) {
  const phone = await createSignedInPhone(server, { isPro });
  const buildId = await arrangeBuild(phone, 'cup-tower', { currentStep });
  await launchApp(phone);
  await pressButton(/^Cup Tower/);
  return { phone, buildId };
}

function findStep(stepNumber) {
  return screen.findByLabelText(`Step ${stepNumber} of 6`);
}

it('acceptance check 6: the Guide resumes at step 4 after 3 ticks and a restart', async () => {
  const phone = await createSignedInPhone(server);
  await launchApp(phone);
  openLink('/project/cup-tower');
  await pressButton('Start project');
  for (let tickCount = 0; tickCount < 3; tickCount++) await pressButton('Next');

  await restartApp(phone);
  await pressButton('Cup Tower, Step 4 of 6');

  expect(await screen.findByText('Summary of step 4.')).toBeOnTheScreen();
});

describe('acceptance check 7: an adult step', () => {
  it('stays after a tap and after a hold that ends early', async () => {
    await openGuide({ currentStep: ADULT_STEP_INDEX });

    await pressButton('Grown-up: hold here');
    await holdAdultButton(800);
    await holdAdultButton(800);

    expect(await findStep(5)).toBeOnTheScreen();
  });

  it('stays during taps so rapid that Pressable reports no pressOut', async () => {
    const tapIntervalMs = 100;
    await openGuide({ currentStep: ADULT_STEP_INDEX });
    const button = await screen.findByRole('button', { name: 'Grown-up: hold here' });

    for (let elapsedMs = 0; elapsedMs <= HOLD_DURATION_MS; elapsedMs += tapIntervalMs) {
      fireEvent(button, 'pressIn');
      await delay(tapIntervalMs);
    }

    expect(screen.getByLabelText('Step 5 of 6')).toBeOnTheScreen();
  });

  it('advances after a full hold', async () => {
    await openGuide({ currentStep: ADULT_STEP_INDEX });

    await holdAdultButton();

    expect(await findStep(6)).toBeOnTheScreen();
  });

  it('advances with the screen reader action', async () => {
    await openGuide({ currentStep: ADULT_STEP_INDEX });

    await confirmAdultStep();

    expect(await findStep(6)).toBeOnTheScreen();
  });

  it('stays after a deep link to Completion', async () => {
    const { buildId } = await openGuide({ currentStep: ADULT_STEP_INDEX });

    openLink(`/completion/${buildId}`);

    expect(await findStep(5)).toBeOnTheScreen();
  });
});

it('advances one step on a double tap', async () => {
  await openGuide();

  await pressButton('Next');
  fireEvent.press(screen.getByText('Next'));

  expect(screen.getByLabelText('Step 2 of 6')).toBeOnTheScreen();
});

it('goes back one step', async () => {
  await openGuide({ currentStep: 2 });

  await pressButton('Previous step');

  expect(await findStep(2)).toBeOnTheScreen();
});

it('advances while every request stalls', async () => {
  const { phone } = await openGuide();
  phone.network.stallRequests();

  await pressButton('Next');

  expect(screen.getByText('Summary of step 2.')).toBeOnTheScreen();
});

it('does not render the rest of the app again when a step advances', async () => {
  await openGuide();
  const getHomeProps = () =>
    screen.getByText('Scan materials', { includeHiddenElements: true }).props;
  const propsBeforeTick = getHomeProps();

  await pressButton('Next');

  expect(getHomeProps()).toBe(propsBeforeTick);
});

it('shows the caution but no picture or childCaution on the free plan', async () => {
  await openGuide({ currentStep: ADULT_STEP_INDEX });

  expect(await screen.findByText('An adult does the cutting.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Picture of step 5')).toBeNull();
  expect(screen.queryByText(/your grown-up cuts/)).toBeNull();
});

it('gives a started guide its picture, text and childCaution after an upgrade', async () => {
  const { phone } = await openGuide({ currentStep: ADULT_STEP_INDEX });

  await server.control.setPlan(phone.email, 'pro_lifetime');
  await restartApp(phone);
  await pressButton(/^Cup Tower/);

  expect(await screen.findByLabelText('Picture of step 5')).toBeOnTheScreen();
  expect(screen.getByText('Detailed text of step 5.')).toBeOnTheScreen();
  expect(screen.getByText(/your grown-up cuts/)).toBeOnTheScreen();
});

it('shows the picture of an unvisited step after a cold start with no network', async () => {
  const { phone } = await openGuide({ isPro: true });
  await waitFor(() => expect(phone.imageStores.listImageKeys(phone.userId)).toHaveLength(7));

  phone.network.setOnline(false);
  await restartApp(phone);
  await pressButton(/^Cup Tower/);
  await pressButton('Next');

  expect(await screen.findByLabelText('Picture of step 2')).toBeOnTheScreen();
});

it('gives the quantity of each material when a substitute fills part of a requirement', async () => {
  const phone = await createSignedInPhone(server);
  const activeProjectId = createId();
  await arrangeAccount(phone, async ({ api, store, startProject }) => {
    const { id: catalogProjectId, materials } = await api.getCatalogProject('stick-bridge');
    materials[0].allocations = [
      { materialId: 'craft-stick', quantity: 4, note: null },
      { materialId: 'pencil', quantity: 2, note: null },
    ];
    await startProject({ activeProjectId, projectId: createId(), catalogProjectId, materials });
    store.updateActiveProject(activeProjectId, { currentStep: ADULT_STEP_INDEX });
  });

  await launchApp(phone, `kidsstem://guide/${activeProjectId}`);

  expect(screen.getByText('Craft stick ×4')).toBeOnTheScreen();
  expect(screen.getByText('Pencil ×2')).toBeOnTheScreen();
  expect(screen.getByText('2 pencils instead of 2 craft sticks.')).toBeOnTheScreen();
});

describe('a step that is taller than the viewport', () => {
  function fireScrollViewEvent(eventName, ...eventArguments) {
    fireEvent(screen.getByText('Summary of step 1.'), eventName, ...eventArguments);
  }

  beforeEach(async () => {
    await openGuide();
    fireScrollViewEvent('layout', { nativeEvent: { layout: { height: 400 } } });
    fireScrollViewEvent('contentSizeChange', 320, 900);
  });

  it('scrolls by most of the viewport on "Scroll down"', async () => {
    const scrollTo = spyOnScrolling();

    await pressButton('Scroll down');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 320 }));
  });

  it('hides "Scroll down" at the end of the content', () => {
    fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y: 500 } } });

    expect(screen.queryByRole('button', { name: 'Scroll down' })).toBeNull();
  });
});

it('reads the step aloud', async () => {
  const { phone } = await openGuide();

  await pressButton('Read aloud');

  expect(phone.device.spokenText).toBe('Lay it out. Summary of step 1.');
});

it('stops reading when the step changes', async () => {
  const { phone } = await openGuide();
  await pressButton('Read aloud');

  await pressButton('Next');

  expect(phone.device.spokenText).toBeNull();
});

it('keeps the screen awake only while it is open', async () => {
  const { phone } = await openGuide();
  expect(phone.device.isScreenKeptAwake).toBe(true);

  await pressButton('Close');

  expect(phone.device.isScreenKeptAwake).toBe(false);
});

it('lists faults and fixes under "Not working?"', async () => {
  await openGuide();

  await pressButton('Not working?');

  expect(await screen.findByText('Check that nothing rubs.')).toBeOnTheScreen();
});

it('opens the emergency card', async () => {
  await openGuide();

  await pressButton('Emergency');

  expect(await screen.findByText('Do not make the child vomit.')).toBeOnTheScreen();
});
