import { screen, waitFor } from '@testing-library/react-native';
import { arrangeBuild } from '../support/arrangements';
import { createSignedInPhone, launchApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { listButtonLabels, openTab, pressButton } from '../support/user-actions';

const server = setUpTestServer();
let phone;

describe('My Projects after a cold start with no network', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone(server);
    await arrangeBuild(phone, 'cup-tower', { currentStep: 2 });
    await arrangeBuild(phone, 'sail-car', { status: 'completed', note: 'So fast' });
    phone.network.setOnline(false);
    await launchApp(phone);
    await openTab('My Projects');
  });

  it.each(['Resume Cup Tower', 'Cup Tower, Step 3 of 6'])(
    'resumes a project at its step on "%s"',
    async (buttonName) => {
      await pressButton(buttonName);

      expect(await screen.findByText('Summary of step 3.')).toBeOnTheScreen();
    },
  );

  it('abandons a project after a confirmation', async () => {
    await pressButton('Abandon Cup Tower');
    await pressButton('Abandon project');

    expect(listButtonLabels(/^Resume |abandoned/)).toEqual(['Show 1 abandoned project']);
  });

  it('keeps a project when the confirmation is declined', async () => {
    await pressButton('Abandon Cup Tower');
    await pressButton('Keep building');

    expect(listButtonLabels(/^Resume |abandoned/)).toEqual(['Resume Cup Tower']);
  });

  it('deletes a completed record after a confirmation', async () => {
    await openTab('Completed');

    await pressButton('Delete Sail Car');
    await pressButton('Delete record');

    expect(screen.getByText('No finished builds yet')).toBeOnTheScreen();
  });

  it('shares a finished build', async () => {
    await openTab('Completed');

    await pressButton(/^Sail Car, Built/);
    await pressButton('Share');

    await waitFor(() =>
      expect(phone.shareSheet.sharedContents).toEqual([{ message: 'So fast', photoUri: null }]),
    );
  });

  it('gives a badge for a completed project and none for an active one', async () => {
    await openTab('Completed');

    expect(screen.getByLabelText('Air Ace, 1 star')).toBeOnTheScreen();
    expect(screen.getByLabelText('Super Builder, 0 stars')).toBeOnTheScreen();
  });
});
