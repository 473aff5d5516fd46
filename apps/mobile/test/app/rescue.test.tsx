import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { arrangeSecondPhone } from '../support/arrangements';
import { arrangeAccount, createSignedInPhone, launchApp, restartApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  addPhoto,
  confirmAdultStep,
  enterText,
  listButtonLabels,
  openLink,
  openTab,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
} from '../support/user-actions';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(server, { isPro: true });
});

async function describeToy(toyName) {
  await launchApp(phone);
  await pressButton(/^Toy Rescue/);
  await pressButton('Rescue a toy');
  await enterText('Toy name', toyName);
  await addPhoto();
}

async function startRescue(toyName = 'RC monster truck') {
  await describeToy(toyName);
  await pressButton('Start the safety check');
  await screen.findByText('Safety check first');
}

async function openStopQuestions() {
  for (const name of [/^Button cells/, /^Magnets/, /^Springs/])
    await pressControl('checkbox', name);
  await pressButton('Continue');
}

/** Ticks the three checks, and answers "No" to every question that `answersByQuestion` omits. */
async function completeHazardCheck(answersByQuestion = {}) {
  await openStopQuestions();
  screen.getAllByRole('radio', { name: 'No' }).forEach((radio) => fireEvent.press(radio));
  for (const [question, name] of Object.entries(answersByQuestion)) {
    fireEvent.press(within(screen.getByLabelText(question)).getByRole('radio', { name }));
  }
  await pressButton('Check my answers');
}

async function openFirstStep() {
  await startRescue();
  await completeHazardCheck();
  await pressControl('radio', 'It does not move');
  await pressButton('Continue');
  await pressButton('Show me the steps');
}

async function completeRescue(decisionName) {
  await openFirstStep();
  await confirmAdultStep();
  await confirmAdultStep();
  await pressControl('radio', decisionName);
  await pressButton('Continue');
}

async function reuseWheelsAndAxles() {
  await completeRescue(/^Reuse/);
  await pressControl('checkbox', /^Toy wheel/);
  await pressControl('checkbox', /^Axle/);
  await pressButtonRepeatedly('Save 2 parts');
}

it('acceptance check 10: 2 reused parts appear in the Parts Box with source rescue', async () => {
  await reuseWheelsAndAxles();

  await restartApp(phone);
  await openTab('Parts Box');

  expect(listButtonLabels(/Rescued/)).toEqual([
    expect.stringMatching(/^Axle ×2/),
    expect.stringMatching(/^Toy wheel ×4/),
  ]);
  const secondPhone = await arrangeSecondPhone(
    server,
    phone,
    (store) => store.listParts().length > 0,
  );
  const syncedParts = await arrangeAccount(secondPhone, ({ store }) => store.listParts());
  expect(syncedParts.map(({ source }) => source)).toEqual(['rescue', 'rescue']);
});

it('shows the projects that reused parts make possible', async () => {
  await reuseWheelsAndAxles();

  expect(await screen.findByRole('button', { name: /^Wheel Roller. Ready now/ })).toBeOnTheScreen();
});

it('gives the fixes for the symptom and the reassembly for a repair', async () => {
  await completeRescue(/^Repair/);

  expect(await screen.findByText('Clean the contacts.')).toBeOnTheScreen();
  expect(screen.getByText('Fasten the battery door with its screw.')).toBeOnTheScreen();
  expect(screen.queryByText('Pull any hair off the axle.')).toBeNull();
});

it('reopens a past rescue at its recycling guidance', async () => {
  await completeRescue(/^Recycle/);
  await screen.findByText('Recycle it right');

  await restartApp(phone);
  await pressButton(/^Toy Rescue/);
  await pressButton('RC monster truck, Recycle');

  expect(await screen.findByText('Take them to a battery collection point.')).toBeOnTheScreen();
});

it('does not pass a disassembly step with a tap', async () => {
  await openFirstStep();

  await pressButton('Grown-up: hold here');

  expect(screen.getByLabelText('Step 1 of 2')).toBeOnTheScreen();
});

it('leads from a disassembly step to the decision on "Stop here and decide"', async () => {
  await openFirstStep();

  await pressButton('Stop here and decide');

  expect(screen.getByText('What will you do?')).toBeOnTheScreen();
});

it('downloads the picture of a later step before it is shown', async () => {
  await openFirstStep();

  await waitFor(() =>
    expect(phone.imageStores.listImageKeys(phone.userId)).toContain(
      'catalog/toys/remote-control-car/step-2.webp',
    ),
  );
});

it('returns from the decision to the same disassembly step', async () => {
  await openFirstStep();
  await confirmAdultStep();
  await pressButton('Stop here and decide');

  await pressButton('Back');

  expect(screen.getByLabelText('Step 2 of 2')).toBeOnTheScreen();
});

it('leads from a disassembly step to the list on Close', async () => {
  await openFirstStep();

  await pressButton('Close');

  expect(await screen.findByText('Past rescues')).toBeOnTheScreen();
});

it('keeps the answers to the stop questions after Back', async () => {
  await startRescue();
  await openStopQuestions();
  fireEvent.press(screen.getAllByRole('radio', { name: 'No' })[0]);

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByText('6 questions to go')).toBeOnTheScreen();
});

it('selects the toy type that the name suggests', async () => {
  await describeToy('windup duck');

  expect(screen.getByRole('radio', { name: 'Wind-up toy' })).toBeChecked();
});

it('keeps the form and shows "Service busy, try again" for a busy server', async () => {
  await describeToy('windup duck');
  phone.network.failRequests('/v1/rescue-toy', 'service_busy');

  await pressButton('Start the safety check');

  expect(await screen.findByText('Service busy, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Toy name')).toHaveDisplayValue('windup duck');
});

it('shows the hazard check for a deep link to an unchecked rescue', async () => {
  await startRescue();
  const [{ body }] = phone.network.findRequests('/v1/rescue-toy');

  await restartApp(phone);
  openLink(`/rescue/${body.id}?stage=disassembly`);

  expect(await screen.findByRole('button', { name: '3 checks to go' })).toBeDisabled();
});

it('opens the emergency card from the hazard check', async () => {
  await startRescue();

  await pressButton(/^Battery or magnet missing/);

  expect(await screen.findByText('Do not make the child vomit.')).toBeOnTheScreen();
});

it.each([
  ['RC monster truck', { 'Does it recharge?': 'Yes' }],
  ['RC monster truck', { 'Does it have a laser?': 'Not sure' }],
  ['mini drone', {}],
])(
  'offers only professional repair and recycling for %s with answers %j',
  async (toyName, answers) => {
    await startRescue(toyName);

    await completeHazardCheck(answers);

    await screen.findByText('Don’t open this toy');
    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^Repair.*professional/),
      expect.stringMatching(/^Recycle/),
    ]);
  },
);

it('is locked on the free plan, also for a deep link', async () => {
  await launchApp(await createSignedInPhone(server));

  openLink('/rescue/new');

  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
});

it('shows "Needs a connection" when offline', async () => {
  phone.network.setOnline(false);
  await launchApp(phone);

  await pressButton(/^Toy Rescue/);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});
