import { act, screen, waitFor } from '@testing-library/react-native';
import { arrangeParts, arrangeSecondPhone, buildFillerParts } from '../support/arrangements';
import { createSignedInPhone, launchApp, restartApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  addPhoto,
  enterText,
  listPartRows,
  openTab,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
  refreshList,
  spyOnScrolling,
} from '../support/user-actions';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(server);
});

async function openPartsBox(parts) {
  await arrangeParts(phone, parts);
  await launchApp(phone);
  await openTab('Parts Box');
}

it('acceptance check 5: adding to 25 parts shows the limit message and the Paywall', async () => {
  await openPartsBox(buildFillerParts(25));

  await pressButton('Add parts');

  expect(await screen.findByText('Your Parts Box is full')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

it('adds the part that crossed the limit after a purchase', async () => {
  await openPartsBox(buildFillerParts(24));
  await pressButton('Add parts');
  await pressButton('Add paper');
  await pressButton('Add straw');

  await pressButton('Start free trial');
  await pressButton('Continue');

  expect(await screen.findByText('26 parts')).toBeOnTheScreen();
});

it('acceptance check 9: an offline edit reaches a second device after reconnecting', async () => {
  await openPartsBox({ cork: 2 });
  act(() => phone.network.setOnline(false));
  await pressButton(/^Cork ×2/);
  await enterText('Quantity: cork', '12');
  await pressButton('Save');

  act(() => phone.network.setOnline(true));
  const secondPhone = await arrangeSecondPhone(
    server,
    phone,
    (store) => store.listParts()[0].quantity !== 2,
  );
  await restartApp(secondPhone);
  await openTab('Parts Box');

  expect(listPartRows()).toEqual(['Cork ×12']);
});

it('shows a queued edit and its photo after a cold start with no network', async () => {
  await openPartsBox({ cork: 2 });
  act(() => phone.network.setOnline(false));
  await pressButton(/^Cork ×2/);
  await addPhoto();
  await pressButton('Save');

  await restartApp(phone);
  await openTab('Parts Box');

  expect(screen.getByText('Offline. 1 change will sync later.')).toBeOnTheScreen();
  await pressButton(/^Cork ×2.*Waiting to sync/);
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('shows the stored parts while every request stalls', async () => {
  await arrangeParts(phone, { cork: 2 });
  phone.network.stallRequests();

  await launchApp(phone);
  await openTab('Parts Box');

  expect(listPartRows()).toEqual(['Cork ×2']);
});

it.each([
  ['4 Elastic Bands', 'Rubber band ×4'],
  ['glitter unicorn 🦄', 'Glitter unicorn 🦄 ×1'],
])('adds the typed text "%s" once for three fast taps', async (text, expectedRow) => {
  await openPartsBox({});
  await pressButton('Add parts');
  await enterText('Search or type a name', text);

  await pressButtonRepeatedly('Done');

  expect(listPartRows()).toEqual([expectedRow]);
});

it.each([
  ['elastique', 'Élastique à cheveux ×1'],
  ['LOO ROLL', 'Cardboard tube ×2'],
])('finds one part for the query "%s"', async (query, expectedRow) => {
  await openPartsBox({ 'Élastique à cheveux': 1, 'cardboard tube': 2, straw: 3 });

  await enterText('Search your parts', query);

  expect(listPartRows()).toEqual([expectedRow]);
});

it('shows an added part that the previous search would hide', async () => {
  await openPartsBox({ cork: 2 });
  await enterText('Search your parts', 'cork');

  await pressButton('Add parts');
  await pressButton('Add straw');
  await pressButton('Done');

  expect(listPartRows()).toEqual(['Cork ×2', 'Straw ×1']);
});

it('filters by category', async () => {
  await openPartsBox({ 'cardboard tube': 2, straw: 3 });

  await pressControl('radio', 'Craft');

  expect(listPartRows()).toEqual(['Straw ×3']);
});

describe('Undo in the picture grid', () => {
  it('reverts taps in reverse order, and deletes only a part that a tap created', async () => {
    await openPartsBox({ straw: 3 });
    await pressButton('Add parts');
    for (const name of ['Add straw', 'Add straw', 'Add paper']) await pressButton(name);

    await pressButton('Undo');
    await pressButton('Undo');
    await pressButton('Done');

    expect(listPartRows()).toEqual(['Straw ×4']);
  });

  it('restores the previous quantity when the sum was capped at 999', async () => {
    await openPartsBox({ straw: 990 });
    await pressButton('Add parts');
    await enterText('Search or type a name', '50 straws');
    await pressButton('Add straw');

    await pressButton('Undo');
    await pressButton('Done');

    expect(listPartRows()).toEqual(['Straw ×990']);
  });
});

it('shows a part from a second device after pull-to-refresh', async () => {
  await openPartsBox({ cork: 2 });
  await arrangeParts(await createSignedInPhone(server, { email: phone.email }), { straw: 3 });

  await refreshList();

  expect(listPartRows()).toEqual(['Cork ×2', 'Straw ×3']);
});

it('scrolls to the top when the selected tab is pressed', async () => {
  await openPartsBox(buildFillerParts(20));
  const scrollTo = spyOnScrolling();

  await openTab('Parts Box');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});

describe('editing a part', () => {
  beforeEach(async () => {
    await openPartsBox({ cork: 2, straw: 3 });
    await pressButton(/^Cork ×2/);
  });

  it('stores one record and leaves once for three fast taps on Save', async () => {
    await pressButton('More: cork');

    await pressButtonRepeatedly('Save');

    expect(listPartRows()).toEqual(['Cork ×3', 'Straw ×3']);
  });

  it('does not render the row of another part again', async () => {
    const getStrawProps = () => screen.getByText('Straw', { includeHiddenElements: true }).props;
    const propsBeforeEdit = getStrawProps();

    await pressButton('More: cork');
    await pressButton('Save');

    expect(getStrawProps()).toBe(propsBeforeEdit);
  });

  it('refuses a name of 61 characters', async () => {
    await enterText('Name', 'a'.repeat(61));

    expect(screen.getByText('Keep the name to 60 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('discards unsaved changes only after a confirmation', async () => {
    await enterText('Name', 'big cork');

    await pressButton('Back');
    await pressButton('Leave');

    expect(listPartRows()).toEqual(['Cork ×2', 'Straw ×3']);
  });

  it('leaves without a confirmation after an edit was reversed', async () => {
    await pressButton('More: cork');
    await pressButton('Fewer: cork');

    await pressButton('Back');

    expect(listPartRows()).toEqual(['Cork ×2', 'Straw ×3']);
  });

  it('deletes the part', async () => {
    await pressButton('Delete part');

    expect(listPartRows()).toEqual(['Straw ×3']);
  });

  it('restores a deleted part with Undo', async () => {
    await pressButton('Delete part');

    await pressButton('Undo');

    expect(listPartRows()).toEqual(['Cork ×2', 'Straw ×3']);
  });
});
