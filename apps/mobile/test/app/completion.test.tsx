import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { arrangeBuild, arrangeParts, arrangeSecondPhone } from '../support/arrangements';
import { createSignedInPhone, launchApp, restartApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  addPhoto,
  enterText,
  listPartRows,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonRepeatedly,
} from '../support/user-actions';

const LAST_STEP_INDEX = 5;

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(server);
  await arrangeParts(phone, { 'bottle cap': 6, straw: 2, paper: 1 });
  await arrangeBuild(phone, 'sail-car', { currentStep: LAST_STEP_INDEX });
  await launchApp(phone);
  await pressButton(/^Sail Car/);
  await pressButton('Finish');
  await screen.findByText('You built it!');
});

async function openCompletedTab() {
  await openTab('My Projects');
  await openTab('Completed');
}

async function saveAndReopenBuild() {
  await pressButton('Save');
  await pressButton('Keep them');
  await openCompletedTab();
  await pressButton(/^Sail Car, Built/);
}

async function submitNumber(label, text, buttonName) {
  await enterText(label, text);
  await pressButton(buttonName);
}

it('acceptance check 8: Share carries the photo and note, and the project is under Completed', async () => {
  await addPhoto();
  await enterText('Note', 'It crossed the kitchen!');

  await pressButton('Share');

  await waitFor(() =>
    expect(phone.shareSheet.sharedContents).toEqual([
      { message: 'It crossed the kitchen!', photoUri: expect.stringContaining('/completion/') },
    ]),
  );
  await pressButton('Save');
  await pressButton('Keep them');
  await openCompletedTab();
  expect(screen.getByRole('button', { name: /^Sail Car, Built/ })).toBeOnTheScreen();
});

it('returns to Home on Save', async () => {
  await pressButton('Save');
  await pressButton('Keep them');

  expect(await screen.findByRole('button', { name: 'Scan materials' })).toBeOnTheScreen();
});

it('keeps the completion and its note when the app is killed before Save', async () => {
  await enterText('Note', 'A bigger sail is faster');

  await restartApp(phone);
  await openCompletedTab();

  expect(screen.getByText('A bigger sail is faster')).toBeOnTheScreen();
});

it('keeps a note of 501 characters in the field and names the limit', async () => {
  await enterText('Note', 'a'.repeat(501));

  expect(screen.getByText('Keep the note to 500 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
});

it('announces the first badge of a concept', () => {
  expect(screen.getByText('New badge: Air Ace')).toBeOnTheScreen();
});

describe('the challenge', () => {
  it('shows the explanation only after the guess', async () => {
    expect(screen.queryByText('A bigger push makes it go further.')).toBeNull();

    await submitNumber('Your guess', '150', 'Lock in my guess');

    expect(screen.getByText('A bigger push makes it go further.')).toBeOnTheScreen();
  });

  it('shows the explanation when it is skipped', async () => {
    await pressButton('Skip');

    expect(screen.getByText('A bigger push makes it go further.')).toBeOnTheScreen();
  });

  it('stores a typed guess on Save', async () => {
    await enterText('Your guess', '150');

    await saveAndReopenBuild();

    expect(await screen.findByRole('img', { name: 'Guess: 150 cm' })).toBeOnTheScreen();
  });

  it('stores a typed result on Back from a reopened build', async () => {
    await submitNumber('Your guess', '150', 'Lock in my guess');
    await saveAndReopenBuild();

    await submitNumber('Result of try 1', '120', 'Back');
    await pressButton(/^Sail Car, Built/);

    expect(await screen.findByRole('img', { name: 'Try 1: 120 cm' })).toBeOnTheScreen();
  });

  it('refuses Save and names the cause while the guess is not a number', async () => {
    await submitNumber('Your guess', 'very far', 'Save');

    expect(screen.getByText('Type just the number of cm, like 12')).toBeOnTheScreen();
    expect(screen.queryByText('Take these out of your Parts Box?')).toBeNull();
  });

  it('charts offline results on a second device after reconnecting', async () => {
    act(() => phone.network.setOnline(false));
    await submitNumber('Your guess', '150', 'Lock in my guess');
    await submitNumber('Result of try 1', '120 cm', 'Add to the chart');
    await submitNumber('Result of try 2', '210,5', 'Add to the chart');

    act(() => phone.network.setOnline(true));
    const secondPhone = await arrangeSecondPhone(
      server,
      phone,
      (store) => store.listActiveProjects()[0].measurements.length === 2,
    );
    await restartApp(secondPhone);
    await openCompletedTab();
    await pressButton(/^Sail Car, Built/);

    const bars = await screen.findAllByRole('img', { name: /cm$/ });
    expect(bars.map(({ props }) => props['aria-label'])).toEqual([
      'Guess: 150 cm',
      'Try 1: 120 cm',
      'Try 2: 210.5 cm',
    ]);
  });
});

describe('the subtraction offer', () => {
  it('subtracts once, removes a part at zero and leaves a bulk material', async () => {
    await pressButton('Save');
    await pressButtonRepeatedly('Yes, we used them');
    await openTab('Parts Box');

    expect(listPartRows()).toEqual(['Bottle cap ×2', 'Paper ×1']);
  });

  if (Platform.OS === 'android') {
    it('also follows the Android back button', async () => {
      pressAndroidBack();

      expect(await screen.findByText('Take these out of your Parts Box?')).toBeOnTheScreen();
    });
  }

  it('changes no part when it is declined', async () => {
    await pressButton('Save');
    await pressButton('Keep them');
    await openTab('Parts Box');

    expect(listPartRows()).toEqual(['Bottle cap ×6', 'Paper ×1', 'Straw ×2']);
  });
});
