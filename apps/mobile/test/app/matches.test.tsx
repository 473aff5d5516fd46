import { screen, waitFor } from '@testing-library/react-native';
import { arrangeParts } from '../support/arrangements';
import { createSignedInPhone, launchApp, restartApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  confirmAdultStep,
  cycleAppState,
  listButtonLabels,
  openTab,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
  spyOnScrolling,
} from '../support/user-actions';

const SEVEN_MATCH_PARTS = {
  'cardboard tube': 2,
  'bottle cap': 4,
  straw: 3,
  'craft stick': 8,
  'paper cup': 1,
};

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(server);
});

async function openIdeas(parts) {
  await arrangeParts(phone, parts);
  await launchApp(phone);
  await openTab('Ideas');
}

it('shows 5 matches on the free plan and says how many more Pro has', async () => {
  await openIdeas(SEVEN_MATCH_PARTS);

  expect(await screen.findByText('2 more with Pro')).toBeOnTheScreen();
  expect(listButtonLabels(/You have \d of/)).toHaveLength(5);
});

it('names the missing material on a card', async () => {
  await openIdeas({ 'craft stick': 7, 'bottle cap': 1, 'rubber band': 1 });

  expect(await screen.findByText('Just need 3 rubber bands')).toBeOnTheScreen();
});

it('remembers the age filter after a restart', async () => {
  await openIdeas({ 'cardboard tube': 1, 'craft stick': 6 });
  await pressButton('Any age');
  await pressControl('radio', 'Age 10');

  await restartApp(phone);
  await openTab('Ideas');

  expect(await screen.findByText('Stick Bridge')).toBeOnTheScreen();
  expect(screen.queryByText('Tube Kazoo')).toBeNull();
});

it('shows the empty message with a suggested material when nothing fits', async () => {
  await openIdeas({ cork: 1 });

  expect(
    await screen.findByText(
      'No projects fit these materials yet — add more parts or try Toy Rescue',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Look for /)).toBeOnTheScreen();
});

it('adds the suggested material from its card', async () => {
  await openIdeas({ paper: 1 });

  await pressButton(/^Look for /);
  await pressButton('Done');

  expect(await screen.findByText('Ready now')).toBeOnTheScreen();
});

describe('changing a filter', () => {
  beforeEach(async () => {
    await openIdeas(SEVEN_MATCH_PARTS);
    await screen.findByText('2 more with Pro');
    await pressButton('Any time');
  });

  it('shows a spinner until the response arrives', async () => {
    phone.network.stallRequests('/v1/match-projects');

    await pressControl('radio', 'Up to 15 min');

    expect(await screen.findByLabelText('Updating projects')).toBeOnTheScreen();
  });

  it('scrolls to the first match', async () => {
    const scrollTo = spyOnScrolling();

    await pressControl('radio', 'Up to 15 min');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });
});

it('offers the picture grid for an empty Parts Box', async () => {
  await openIdeas({});

  await pressButton('Add cardboard tube');
  await pressButton('Show ideas');

  expect(await screen.findByText('Tube Kazoo')).toBeOnTheScreen();
});

it('replaces the picture grid with matches when parts arrive from a second device', async () => {
  await openIdeas({});
  await arrangeParts(await createSignedInPhone(server, { email: phone.email }), { straw: 3 });

  cycleAppState();

  expect(await screen.findByText('Straw Pan Flute')).toBeOnTheScreen();
});

it('shows "Needs a connection" when offline', async () => {
  phone.network.setOnline(false);

  await openIdeas({ straw: 3 });

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

it('loads the matches on "Try again" after a failure', async () => {
  const restoreRequests = phone.network.failRequests('/v1/match-projects', 'service_busy');
  await openIdeas({ straw: 3 });
  await screen.findByText('Service busy, try again');

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByText('Straw Pan Flute')).toBeOnTheScreen();
});

describe('Project Detail', () => {
  beforeEach(async () => {
    await openIdeas({ straw: 3 });
    await pressButton(/^Straw Pan Flute/);
  });

  it('shows the adult badge, safety notes and disclaimer on the free plan', async () => {
    expect(await screen.findByText('Adult needed')).toBeOnTheScreen();
    expect(screen.getByText('Safety notes')).toBeOnTheScreen();
    expect(screen.getByText(/do not replace adult supervision/)).toBeOnTheScreen();
  });

  it('shows a subtracted material as missing on "Build it again"', async () => {
    await pressButton('Start project');
    for (let tickCount = 0; tickCount < 4; tickCount++) await pressButton('Next');
    await confirmAdultStep();
    for (const name of ['Finish', 'Save', 'Yes, we used them']) await pressButton(name);
    await openTab('My Projects');
    await openTab('Completed');
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());

    await pressButton(/^Straw Pan Flute, Built/);
    await pressButton('Build it again');

    expect(await screen.findByText('Need 3')).toBeOnTheScreen();
  });

  it('creates one record for three fast taps on Start project', async () => {
    await pressButtonRepeatedly('Start project');
    await pressButton('Close');
    await openTab('My Projects');

    expect(listButtonLabels(/^Resume /)).toEqual(['Resume Straw Pan Flute']);
  });
});
