import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildAssignment } from '../fakes/buildAssignment';
import { buildPlanItem } from '../fakes/buildPlanItem';
import { createCachedRuntime, renderApp } from '../setup/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

/** Its permit is not in the fixture's week. */
const item = buildPlanItem(buildAssignment(), { note: '35 mm' });

async function openPlan(items = [item]) {
  const runtime = await createCachedRuntime();
  items.forEach(runtime.storage.plan.save);
  await renderApp(runtime);
  await userEvent.press(await screen.findByRole('tab', { name: 'Plan' }));
  return runtime;
}

function getRow() {
  return screen.getByRole('button', { name: /^Score \d+, Harbor Day Parade/ });
}

async function removeRow() {
  await fireEvent(getRow(), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

function throwStorageError(): never {
  throw new Error('No space left');
}

test('an empty plan says how to fill it', async () => {
  await openPlan([]);

  expect(screen.getByText('Star an assignment to plan your day.')).toBeOnTheScreen();
});

test('a row speaks its flag and its note', async () => {
  await openPlan();

  expect(getRow()).toHaveAccessibleName(/No longer listed, 35 mm,/);
});

test('a screen reader’s action removes an item, with a haptic', async () => {
  const { storage } = await openPlan();
  await removeRow();

  expect(storage.plan.read()).toEqual([]);
  expect(impactAsync).toHaveBeenCalled();
});

test('a double tap on a remove button spares the row that replaces it', async () => {
  const nextItem = buildPlanItem(buildAssignment({ sourceId: '2', name: 'Book Fair' }));
  const { storage } = await openPlan([item, nextItem]);
  await pressButton('Edit plan');
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('button', { name: 'Remove Harbor Day Parade' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Remove Book Fair' }));
  jest.useRealTimers();

  expect(storage.plan.read()).toEqual([nextItem]);
});

test('undo restores the item with its note', async () => {
  const { storage } = await openPlan();
  await removeRow();
  await pressButton('Undo');

  expect(storage.plan.read()).toEqual([item]);
});

test('a failed undo says so, and a retry restores the item', async () => {
  const { storage } = await openPlan();
  await removeRow();
  jest.spyOn(storage.plan, 'save').mockImplementationOnce(throwStorageError);
  await pressButton('Undo');
  expect(screen.getByText(/^Couldn’t update your plan/)).toBeOnTheScreen();

  await pressButton('Retry');
  expect(storage.plan.read()).toEqual([item]);
});

test('undo after starring again gives one item with the note', async () => {
  const { storage } = await openPlan();
  await userEvent.press(getRow());
  await pressButton('Planned, remove from plan');
  await pressButton('Star, add to plan');
  await pressButton('Undo');

  expect(storage.plan.read()).toMatchObject([{ note: '35 mm' }]);
});

test('a note that fails to save stays in the field until a retry saves it', async () => {
  const { storage } = await openPlan();
  await userEvent.press(getRow());
  await pressButton('Edit note');
  jest.spyOn(storage.plan, 'save').mockImplementationOnce(throwStorageError);
  await fireEvent.changeText(screen.getByLabelText('Note'), '50 mm');
  expect(screen.getByText('Couldn’t save this note')).toBeOnTheScreen();

  await pressButton('Retry');
  expect(storage.plan.read()).toMatchObject([{ note: '50 mm' }]);
});
