import { screen, waitFor } from '@testing-library/react-native';
import {
  arrangeAccount,
  createSignedInPhone,
  killApp,
  launchApp,
  restartApp,
} from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  openLink,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
} from '../support/user-actions';

const VERIFY_PATH = '/v1/verify-purchase';
const server = setUpTestServer();
let phone: Awaited<ReturnType<typeof createSignedInPhone>>;

beforeEach(async () => {
  phone = await createSignedInPhone(server);
});

async function openPaywall(reason = 'settings') {
  await launchApp(phone);
  openLink(`/paywall?reason=${reason}`);
}

async function openSettings() {
  await launchApp(phone);
  await pressButton('Settings');
}

async function buyLifetime() {
  await pressControl('radio', /^Lifetime/);
  await pressButton('Buy Lifetime');
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function killAppAndGetServerPlan() {
  await killApp();
  return (await arrangeAccount(phone, ({ api }) => api.getProfile())).plan;
}

describe('offer', () => {
  it('shows the trial and the price after it to an eligible user', async () => {
    await openPaywall();

    await expectText('7 days free, then $29.99 a year. Renews automatically until you cancel.');
  });

  it('shows no trial to an ineligible user', async () => {
    phone.billing.isTrialEligible = false;

    await openPaywall();

    await expectText('$29.99 a year. Renews automatically until you cancel.');
    expect(screen.queryByText(/days free|free trial/)).not.toBeOnTheScreen();
  });

  it.each([
    ['match_limit', 'The free plan shows your top 5 projects.'],
    ['unknown_reason', 'Build more with Pro'],
  ])('explains the reason %s', async (reason, expectedText) => {
    await openPaywall(reason);

    await expectText(expectedText);
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    phone.billing.isReachable = false;
    await openPaywall();
    await expectText('Prices didn’t load');

    phone.billing.isReachable = true;
    await pressButton('Try again');

    await expectText('$4.99 / month');
  });

  it('offers no plan to a Pro user', async () => {
    phone = await createSignedInPhone(server, { isPro: true });

    await openPaywall();

    await expectText('You already have Pro');
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('returns to the interrupted scan', async () => {
    await server.control.setScanCount(phone.email, 3);
    await launchApp(phone);
    await expectText(/^0 of 3/);
    await pressButton('Scan materials');

    await pressButton('Start free trial');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('charges once for repeated taps', async () => {
    await openPaywall();

    await pressButtonRepeatedly('Start free trial');

    await expectText('Welcome to Pro!');
    expect(phone.billing.purchases).toMatchObject([{ productId: 'pro_yearly' }]);
  });

  it('changes nothing when it is cancelled', async () => {
    phone.billing.purchaseOutcome = 'cancelled';
    await openPaywall();

    await buyLifetime();

    expect(screen.getByRole('button', { name: 'Buy Lifetime' })).toBeEnabled();
    expect(screen.queryByText('That didn’t go through')).not.toBeOnTheScreen();
    expect(await killAppAndGetServerPlan()).toBe('free');
  });

  it.each([
    ['unreachable', 'We can’t reach the store'],
    ['failed', 'That didn’t go through'],
  ] as const)('explains the outcome %s', async (outcome, expectedText) => {
    phone.billing.purchaseOutcome = outcome;
    await openPaywall();

    await buyLifetime();

    await expectText(expectedText);
  });

  it('can start again after leaving a payment sheet that sent no update', async () => {
    phone.billing.purchaseOutcome = 'open';
    await openPaywall();
    await buyLifetime();

    await pressButton('Close');
    openLink('/paywall');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  it('grants Pro when a pending purchase is approved', async () => {
    phone.billing.purchaseOutcome = 'pending';
    await openPaywall();
    await buyLifetime();
    await expectText('Waiting for approval');

    phone.billing.completePurchase('pro_lifetime');

    await expectText('Welcome to Pro!');
  });

  it('verifies the same payment again after a failed verification', async () => {
    const stopFailing = phone.network.failRequests(VERIFY_PATH, 'store_unavailable');
    await openPaywall();
    await buyLifetime();
    await expectText('Purchase not confirmed yet');
    expect(phone.billing.purchases).toMatchObject([{ isFinished: false }]);

    stopFailing();
    await pressButton('Try again');

    await expectText('Welcome to Pro!');
    expect(phone.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  it('verifies a payment when the connection returns', async () => {
    await openPaywall();
    phone.network.setOnline(false);
    await buyLifetime();
    await expectText('Purchase not confirmed yet');

    phone.network.setOnline(true);

    await expectText('Welcome to Pro!');
  });

  it('grants Pro once after the app is killed between payment and verification', async () => {
    const stopStalling = phone.network.stallRequests(VERIFY_PATH);
    await openPaywall();
    await buyLifetime();
    await waitFor(() => expect(phone.network.findRequests(VERIFY_PATH)).toHaveLength(1));
    stopStalling();

    await restartApp(phone);
    await expectText('Unlimited scans');
    await restartApp(phone);

    expect(await killAppAndGetServerPlan()).toBe('pro_lifetime');
    expect(phone.network.findRequests(VERIFY_PATH)).toHaveLength(2);
  });

  it('reminds a subscriber who buys Lifetime to cancel the subscription', async () => {
    phone.billing.addPurchase('pro_monthly', { isFinished: false });
    await openSettings();

    await pressButton('Switch to Lifetime');
    await buyLifetime();

    await expectText('Welcome to Pro!');
    await expectText('Cancel your subscription');
  });
});

describe('restore', () => {
  it('acceptance check 11: Restore after a reinstallation gives pro_lifetime', async () => {
    await openPaywall();
    await buyLifetime();
    await expectText('Welcome to Pro!');
    await killApp();
    // Sign-in alone returns the plan, so it is reset to prove that Restore sets it.
    await server.control.setPlan(phone.email, 'free');
    const { billing, email } = phone;
    phone = { ...(await createSignedInPhone(server, { email })), billing };
    await openPaywall();

    await pressButton('Restore');

    await expectText('Pro Lifetime');
    expect(await killAppAndGetServerPlan()).toBe('pro_lifetime');
  });

  it('keeps pro_lifetime after an expired monthly and an offline restart', async () => {
    phone.billing.addPurchase('pro_lifetime');
    phone.billing.addPurchase('pro_monthly', { expiresAt: new Date('2020-01-01') });
    await openSettings();
    await pressButton('Restore purchases');
    await expectText('Purchase restored');

    await killApp();
    phone.network.setOnline(false);
    phone.billing.isReachable = false;
    await openSettings();

    await expectText('Pro Lifetime');
  });

  it('runs when the store reports that the product is already owned', async () => {
    phone.billing.addPurchase('pro_lifetime');
    phone.billing.purchaseOutcome = 'already_owned';
    await openPaywall();

    await buyLifetime();

    await expectText('Pro Lifetime');
  });

  it('shows "Nothing to restore" for a store account without purchases', async () => {
    await openPaywall();

    await pressButton('Restore');

    await expectText('Nothing to restore');
  });

  it('keeps the plan when the store is unreachable', async () => {
    await server.control.setPlan(phone.email, 'pro_lifetime');
    phone.billing.isReachable = false;
    await openSettings();

    await pressButton('Restore purchases');

    await expectText('We can’t reach the store');
    await expectText('Pro Lifetime');
  });

  it('explains that the purchase belongs to another account', async () => {
    await openPaywall();
    await buyLifetime();
    await expectText('Welcome to Pro!');
    await killApp();
    phone = { ...(await createSignedInPhone(server)), billing: phone.billing };
    await openPaywall();

    await pressButton('Restore');

    await expectText(/belongs to another account/);
    expect(await killAppAndGetServerPlan()).toBe('free');
  });
});

it("opens the store's subscription settings from Settings", async () => {
  phone.billing.addPurchase('pro_monthly', { isFinished: false });
  await openSettings();

  await pressButton('Manage subscription');

  expect(phone.billing.hasOpenedSubscriptionSettings).toBe(true);
});
