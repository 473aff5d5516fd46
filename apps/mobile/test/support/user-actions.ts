import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter, RefreshControl, ScrollView } from 'react-native';
import { HOLD_DURATION_MS } from '../../src/ui/hold-button';

/** Waits for the enabled control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Selects by label, since a tab has the role `button` on iOS. */
export async function openTab(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Presses three times before the app can render again. */
export async function pressButtonRepeatedly(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  act(() => {
    for (let pressCount = 0; pressCount < 3; pressCount++) fireEvent.press(button);
  });
}

export async function holdAdultButton(durationMs = HOLD_DURATION_MS + 300) {
  const button = await screen.findByRole('button', { name: 'Grown-up: hold here' });
  await userEvent.longPress(button, { duration: durationMs });
}

/** Confirms an adult step with the screen reader's action, which takes no time. */
export async function confirmAdultStep() {
  const button = await screen.findByRole('button', { name: 'Grown-up: hold here' });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'confirm' } });
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Navigates as a deep link does. */
export function openLink(href) {
  act(() => router.navigate(href));
}

/** Sends the app to the background and then to the foreground. */
export function cycleAppState() {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  for (const appState of ['background', 'active']) {
    act(() => listeners.forEach((listener) => listener(appState)));
  }
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Performs pull-to-refresh on the only mounted list that supports it. */
export async function refreshList() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

/** Returns the mock that records every later `scrollTo` call, since Jest has no scroll offset. */
export function spyOnScrolling() {
  return ScrollView.prototype.scrollTo.mockClear();
}

/** Goes from Home to Confirm with the fake recognizer's result. */
export async function scanPhoto() {
  await pressButton('Scan materials');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Find projects' });
}

/** Fills the screen's empty PhotoField from the camera. */
export async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Change photo' });
}

/** Returns the labels of the buttons whose name matches `name`, in screen order. */
export function listButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .sort((first, second) => findListIndex(first) - findListIndex(second))
    .map(({ props }) => props.accessibilityLabel);
}

/** FlashList recycles its cells, so their `index` prop gives their order, not the element tree. */
function findListIndex(element) {
  return element ? (element.props.index ?? findListIndex(element.parent)) : 0;
}

/** Returns "Name ×quantity" for each visible row of the Parts Box. */
export function listPartRows() {
  return listButtonLabels(/×\d+,/).map((label) => label.split(',')[0]);
}
