/* global beforeAll, beforeEach, describe, expect, jest, test */
import { recordError } from '@react-native-firebase/crashlytics';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { JOB_TYPES } from '../../src/herd/chute/jobs.js';
import { getToday } from '../../src/herd/dates.js';
import { REPORT_TYPES } from '../../src/herd/reports/reportTypes.js';
import { NO_HERD_SCREENS, SIGNED_OUT_SCREENS } from '../../src/screens/account-sections/routes.js';
import { FULL_SCREENS, SCREENS, TABS } from '../../src/screens/routes.js';
import { BULK_ACTIONS } from '../../src/screens/search-sections/bulkActions.js';
import { saveChuteJob } from '../../src/store/chute/jobCommands.js';
import { loadShippedEntry, prepareSignedInPhone } from './signedInPhone.js';

const herd = generateHerd({ cowCount: 12, seasonCount: 2 });

function findRecordId(table, fieldName) {
  return herd.records.findLast((record) => record.table === table && record.fields[fieldName]).id;
}

const cowId = herd.records.find(({ fields }) => fields.weanWeight).fields.damId;
const calfId = findRecordId('calves', 'weanWeight');
const bullId = findRecordId('bulls', 'tag');
const lotId = findRecordId('semenLots', 'canister');
const groupId = findRecordId('breedingGroups', 'name');
const email = 'owner@calfside.test';

/** Each route is rendered once for each entry. A route that is not listed takes no parameters. */
const ROUTE_PARAMETERS = {
  BreedingForm: [
    {},
    { id: findRecordId('breedings', 'lotId') },
    { id: findRecordId('breedings', 'groupId') },
  ],
  BreedingGroupDetail: [{ id: groupId }],
  BreedingGroupForm: [{}, { id: groupId }],
  BulkActionForm: Object.keys(BULK_ACTIONS).map((actionName) => ({
    actionName,
    kind: 'calf',
    ids: [calfId],
  })),
  BullDetail: [{ id: bullId }],
  BullForm: [{}, { id: bullId }],
  CalfDetail: [{ id: calfId }],
  CalfStatusForm: [{ id: calfId }],
  CalvingForm: [{}, { id: calfId }],
  ChuteAnimalForm: [{ kind: 'calf', values: { tag: '999' } }],
  ChuteJobForm: Object.keys(JOB_TYPES).map((jobType) => ({ jobType })),
  CowDepartureForm: [{ id: cowId, tag: '101' }],
  CowDetail: [{ id: cowId }],
  CowForm: [{}, { id: cowId }],
  CreateAccount: [{ email }],
  ElectronicIdForm: [{ kind: 'cow', electronicId: '840003200000999' }],
  HealthEventForm: [{}, { id: findRecordId('healthEvents', 'product') }],
  LotAdjustForm: [{ lotId }],
  LotDetail: [{ id: lotId }],
  LotForm: [{}, { id: lotId }],
  PromotionForm: [{ id: calfId }],
  RecordHistory: [{ recordId: cowId }],
  Reports: Object.keys(REPORT_TYPES).map((type) => ({ type })),
  ResetPassword: [{ email }],
  RestoreAnimalForm: [{ id: cowId, table: 'cows', reason: 'Tag 101 is in use' }],
  SelectAnimals: [{ kind: 'cow' }],
  WeighingForm: [{ id: calfId, weighing: 'weaning' }],
};

const logError = jest.spyOn(console, 'error');
let RootComponent;

beforeAll(async () => {
  const { store, herdId } = await prepareSignedInPhone(herd);
  await store.runCommand(herdId, saveChuteJob, {
    jobType: 'pregnancyCheck',
    values: { date: getToday() },
  });
  ({ RootComponent } = loadShippedEntry());
});

beforeEach(() => jest.clearAllMocks());

function flushPromises() {
  return act(async () => {});
}

async function renderApp() {
  render(<RootComponent />);
  await flushPromises();
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}

function findScreenProps(ScreenComponent) {
  return waitFor(() => screen.UNSAFE_getByType(ScreenComponent).props);
}

/** A browser shows a string outside `Text`, but a phone does not. */
function listStrayStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStrayStrings);
}

function defineRouteTests(screens, InitialScreen) {
  const cases = Object.keys(screens).flatMap((name) =>
    (ROUTE_PARAMETERS[name] ?? [{}]).map((parameters) => [name, parameters]),
  );

  test.each(cases)('%s renders with %j', async (name, parameters) => {
    await renderApp();
    const { navigation } = await findScreenProps(InitialScreen);
    await act(async () => navigation.navigate(name, parameters));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

    expect(listStrayStrings(screen.UNSAFE_getByType(screens[name]))).toEqual([]);
    expect(recordError).not.toHaveBeenCalled();
    expect(logError).not.toHaveBeenCalled();
  });
}

// The entry point has one session, so these groups run in order and each starts from the last.
describe('with a herd open', () => {
  const tabScreens = Object.fromEntries(TABS.map(({ name, component }) => [name, component]));
  defineRouteTests({ ...tabScreens, ...SCREENS, ...FULL_SCREENS }, tabScreens.Home);
});

describe('with no herd open', () => {
  beforeAll(async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Switch herd');
    await findScreenProps(NO_HERD_SCREENS.HerdPicker);
    screen.unmount();
  });

  defineRouteTests(NO_HERD_SCREENS, NO_HERD_SCREENS.HerdPicker);
});

describe('signed out', () => {
  beforeAll(async () => {
    await renderApp();
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await findScreenProps(SIGNED_OUT_SCREENS.SignIn);
    screen.unmount();
  });

  defineRouteTests(SIGNED_OUT_SCREENS, SIGNED_OUT_SCREENS.SignIn);
});
