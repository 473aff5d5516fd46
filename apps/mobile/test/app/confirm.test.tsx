import { screen } from '@testing-library/react-native';
import { arrangeParts, buildFillerParts } from '../support/arrangements';
import { createSignedInPhone, launchApp, restartApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  enterText,
  listButtonLabels,
  listPartRows,
  openTab,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
  scanPhoto,
} from '../support/user-actions';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(server);
});

/** Scans a photo in which the recognizer finds `{ name: quantity }`. */
async function scanItems(quantitiesByName) {
  const items = Object.entries(quantitiesByName).map(([name, quantity]) => ({
    name,
    quantity,
    materialId: name.replaceAll(' ', '-'),
    category: 'household',
    confidence: 0.9,
  }));
  await server.control.setRecognizer('sample', items);
  await launchApp(phone);
  await scanPhoto();
}

async function addTypedItem(text) {
  await pressButton('Add something we missed');
  await enterText('Search or type a name', text);
  await pressButton('Done');
}

async function listStoredParts() {
  await restartApp(phone);
  await openTab('Parts Box');
  return listPartRows();
}

it('acceptance check 4: typed rubber bands count as owned, and a removed item does not', async () => {
  await launchApp(phone);
  await scanPhoto();

  await pressButton('Remove straw');
  await addTypedItem('rubber band ×4');
  await pressButton('Find projects');

  expect(
    await screen.findByRole('button', { name: /^Craft Stick Catapult.*You have 3 of 3 materials/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Straw Pan Flute')).toBeNull();
});

it('restores the edited draft after a restart', async () => {
  await scanItems({ cork: 2 });
  await pressButton('More: cork');

  await restartApp(phone);
  await pressButton(/^Check your list/);

  expect(await screen.findByLabelText('Quantity: cork')).toHaveDisplayValue('3');
});

it('corrects an uncertain item with one tap and keeps its quantity', async () => {
  await launchApp(phone);
  await scanPhoto();

  await pressButton('Change straw to pencil');

  expect(screen.getByLabelText('Quantity: pencil')).toHaveDisplayValue('3');
});

it('merges an item that is changed into another listed material', async () => {
  await scanItems({ cork: 2, straw: 3 });

  await pressButton('Change cork');
  await pressButton('Choose straw');

  expect(await screen.findByLabelText('Quantity: straw')).toHaveDisplayValue('5');
});

it('restores a removed item with Undo', async () => {
  await scanItems({ cork: 2, straw: 3 });

  await pressButton('Remove cork');
  await pressButton('Undo');

  expect(listButtonLabels(/^Remove /)).toEqual(['Remove cork', 'Remove straw']);
});

it.each(['Dismiss message', 'Find projects'])(
  'withdraws the Undo of a removal on "%s"',
  async (buttonName) => {
    await scanItems({ cork: 2, straw: 3 });
    await pressButton('Remove cork');

    await pressButton(buttonName);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  },
);

it('reverts the last tap in the picture grid with Undo', async () => {
  await scanItems({ straw: 3 });
  await pressButton('Add something we missed');
  await pressButton('Add straw');
  await pressButton('Add paper');

  await pressButton('Undo');
  await pressButton('Done');

  expect(listButtonLabels(/^Remove /)).toEqual(['Remove straw']);
  expect(screen.getByLabelText('Quantity: straw')).toHaveDisplayValue('4');
});

it('keeps the typed text and names the limit for an invalid quantity', async () => {
  await scanItems({ cork: 2 });

  await addTypedItem('straws x1000');

  expect(screen.getByText('Pick a number from 1 to 999')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search or type a name')).toHaveDisplayValue('straws x1000');
});

it('asks the adult to check that a coin is not a button cell', async () => {
  await scanItems({ coin: 1 });

  expect(screen.getByText(/check that this is not a button cell/)).toBeOnTheScreen();
});

it('warns about a typed banned item', async () => {
  await scanItems({ cork: 2 });

  await addTypedItem('CR2032');

  expect(await screen.findByText('Not for building')).toBeOnTheScreen();
});

describe('the link from Home to a confirmed scan', () => {
  beforeEach(() => scanItems({ cork: 2 }));

  it('is shown when an item was not saved', async () => {
    await pressControl('switch', 'Save to Parts Box: cork');
    await pressButton('Find projects');

    await restartApp(phone);

    expect(screen.getByText('Open your last scan')).toBeOnTheScreen();
  });

  it('is absent when the only unsaved item is banned', async () => {
    await addTypedItem('CR2032');
    await pressButton('Find projects');

    await restartApp(phone);

    expect(screen.queryByText('Open your last scan')).toBeNull();
  });
});

describe('saving to the Parts Box', () => {
  it('saves only the items whose toggle is on', async () => {
    await scanItems({ cork: 2, straw: 3 });

    await pressControl('switch', 'Save to Parts Box: straw');
    await pressButton('Find projects');

    expect(await listStoredParts()).toEqual(['Cork ×2']);
  });

  it('creates one part for three fast taps', async () => {
    await scanItems({ cork: 2 });

    await pressButtonRepeatedly('Find projects');

    expect(await listStoredParts()).toEqual(['Cork ×2']);
  });

  it('counts two scanned and saved caps as 2 in Matches', async () => {
    await scanItems({ 'bottle cap': 2, straw: 2, paper: 1 });

    await pressButton('Find projects');
    await pressButton(/^Sail Car/);

    expect(await screen.findByText('2 of 4')).toBeOnTheScreen();
  });

  it('keeps the larger quantity of a material that is already stored', async () => {
    await arrangeParts(phone, { 'wine corks': 5 });
    await scanItems({ cork: 2 });

    await pressButton('Find projects');

    expect(await listStoredParts()).toEqual(['Wine corks ×5']);
  });

  it('adds once with "Add instead", also when the list is confirmed twice', async () => {
    await arrangeParts(phone, { cork: 5 });
    await scanItems({ cork: 2 });

    await pressButton('Add instead');
    await pressButton('Find projects');
    await pressButton('Back');
    await pressButton('Find projects');

    expect(await listStoredParts()).toEqual(['Cork ×7']);
  });

  it('takes back a saved item that is removed before the list is confirmed again', async () => {
    await scanItems({ cork: 2, straw: 3 });
    await pressButton('Find projects');

    await pressButton('Back');
    await pressButton('Remove cork');
    await pressButton('Find projects');

    expect(await listStoredParts()).toEqual(['Straw ×3']);
  });

  it('still matches with an item that did not fit', async () => {
    await arrangeParts(phone, buildFillerParts(24));
    await scanItems({ cork: 2, straw: 3 });

    await pressButton('Find projects');
    await screen.findByText('The free plan holds 25 parts, so we didn’t save:');
    await pressButton('Find projects anyway');

    expect(await screen.findByText('Straw Pan Flute')).toBeOnTheScreen();
  });
});
