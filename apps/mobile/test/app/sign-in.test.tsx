import { act, screen } from '@testing-library/react-native';
import { createEmail, createPhone, createSignedInPhone, launchApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { enterText, openLink, pressButton } from '../support/user-actions';

const server = setUpTestServer();

async function requestCode(typedEmail) {
  await launchApp(createPhone(server));
  await enterText('Your e-mail', typedEmail);
  await pressButton('Send my code');
  await screen.findByLabelText('6-digit code');
  return (await server.control.getLatestMail(typedEmail)).code;
}

async function submitCode(code) {
  await enterText('6-digit code', code);
  await pressButton('Sign in');
}

it('opens Home for a padded upper-case e-mail and a code pasted with spaces', async () => {
  const code = await requestCode(` ${createEmail().toUpperCase()} `);

  await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('3 of 3 scans left this month')).toBeOnTheScreen();
});

it('shows "Code incorrect or expired" for a wrong code', async () => {
  const code = await requestCode(createEmail());

  await submitCode(code === '000000' ? '111111' : '000000');

  expect(await screen.findByText('Code incorrect or expired')).toBeOnTheScreen();
});

it('shows Resend disabled with a countdown after the code is sent', async () => {
  await requestCode(createEmail());

  expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
});

it('sends no request for an invalid e-mail', async () => {
  const phone = createPhone(server);
  await launchApp(phone);

  await enterText('Your e-mail', 'parent@');
  await pressButton('Send my code');

  expect(await screen.findByText('Enter an e-mail like parent@example.com')).toBeOnTheScreen();
  expect(phone.network.requests).toEqual([]);
});

it('shows a banner and disables the button when offline', async () => {
  const phone = createPhone(server);
  await launchApp(phone);

  act(() => phone.network.setOnline(false));

  expect(screen.getByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send my code' })).toBeDisabled();
});

it('opens Home from a stored session when offline', async () => {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);

  await launchApp(phone);

  expect(screen.getByRole('button', { name: 'Scan materials' })).toBeOnTheScreen();
});

it('stays on Sign-in for a deep link to an account screen', async () => {
  await launchApp(createPhone(server));

  openLink('/scan');

  expect(screen.getByRole('button', { name: 'Send my code' })).toBeOnTheScreen();
});
