import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import {
  AccountProvider,
  createId,
  useAccount,
  useImageUri,
  usePart,
  useParts,
  usePlan,
  useSession,
} from '../../src/account';
import { SessionManager } from '../../src/account/session-manager';
import type { Services } from '../../src/platform/services';
import { ServicesContext } from '../../src/platform/services-context';
import { FakeNetwork } from '../fakes/fake-network';
import { MemoryDatabases } from '../fakes/memory-databases';
import { MemoryImageStores } from '../fakes/memory-image-stores';
import { MemorySecureStore } from '../fakes/memory-secure-store';
import { cycleAppState } from '../support/user-actions';

const COVER_KEY = 'catalog/projects/cup-tower/cover.webp';
const PART_FIELDS = {
  name: 'straw',
  category: 'craft',
  quantity: 1,
  condition: 'good',
  source: 'manual',
} as const;

function buildSignInResponse() {
  const profile = {
    id: createId(),
    email: 'parent@example.com',
    createdAt: '2027-01-01T00:00:00.000Z',
    plan: 'free',
    planExpiresAt: null,
    scansThisMonth: 1,
    scanMonth: '2027-01',
  } as const;
  return { token: 'token', expiresAt: '2027-04-01T00:00:00.000Z', profile };
}

/** Keeps `children` mounted after a sign-out, as a navigator does during its transition. */
function SessionGate({ children }: { children: ReactNode }) {
  return useSession().status === 'loading' ? null : children;
}

/** Renders `useValue` signed in and offline. No request leaves the process. */
async function renderSignedIn<Value>(useValue: () => Value) {
  const network = new FakeNetwork();
  network.setOnline(false);
  network.stallRequests();
  const services = {
    apiUrl: 'http://127.0.0.1',
    fetch: network.fetch,
    network,
    clock: { now: () => new Date('2027-01-15T12:00:00.000Z') },
    databases: new MemoryDatabases(),
    imageStores: new MemoryImageStores(),
    secureStore: new MemorySecureStore(),
  } as Partial<Services> as Services;
  const previousLaunch = new SessionManager(services);
  await previousLaunch.startSession(buildSignInResponse());
  await previousLaunch.suspendSession();

  const { result } = renderHook(
    () => ({ value: useValue(), account: useAccount(), session: useSession() }),
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <ServicesContext value={services}>
          <AccountProvider>
            <SessionGate>{children}</SessionGate>
          </AccountProvider>
        </ServicesContext>
      ),
    },
  );
  await waitFor(() => expect(result.current.session.status).toBe('signed-in'));
  return { result, network };
}

it('renders an edit of the selected part', async () => {
  const id = createId();
  const { result } = await renderSignedIn(() => usePart(id));

  act(() => void result.current.account.store.savePart({ ...PART_FIELDS, id }));

  expect(result.current.value).toMatchObject(PART_FIELDS);
});

it('does not render again when another part changes', async () => {
  const id = createId();
  const { result } = await renderSignedIn(() => usePart(id));
  const previousRender = result.current;

  act(() => void result.current.account.store.savePart({ ...PART_FIELDS, id: createId() }));

  expect(result.current).toBe(previousRender);
});

it('renders the plan of a Profile that was set', async () => {
  const { result } = await renderSignedIn(usePlan);
  const { getProfile, setProfile } = result.current.account;
  expect(result.current.value).toMatchObject({ isPro: false, remainingScanCount: 2 });

  await act(async () => setProfile({ ...getProfile(), plan: 'pro_lifetime' }));

  expect(result.current.value).toMatchObject({ isPro: true, remainingScanCount: Infinity });
});

it('syncs and refreshes the Profile on reconnection', async () => {
  const { network } = await renderSignedIn(useParts);

  await act(async () => network.setOnline(true));

  expect(network.requests.map(({ path }) => path)).toEqual(['/v1/profile', '/v1/sync']);
});

it('refreshes the Profile when the app returns to the foreground', async () => {
  const { network } = await renderSignedIn(useParts);
  await act(async () => network.setOnline(true));

  await act(async () => cycleAppState());

  expect(network.findRequests('/v1/profile')).toHaveLength(2);
});

it('reads the network state again when the app returns to the foreground', async () => {
  const { network } = await renderSignedIn(useParts);
  const refreshNetwork = jest.spyOn(network, 'refresh');

  await act(async () => cycleAppState());

  expect(refreshNetwork).toHaveBeenCalledTimes(1);
});

it('downloads a missing image on reconnection', async () => {
  const { result, network } = await renderSignedIn(() => useImageUri(COVER_KEY));
  const headers = { 'Content-Type': 'image/webp' };
  network.interceptRequests('/v1/media', () => new Response('bytes', { headers }));
  expect(result.current.value).toBeNull();

  act(() => network.setOnline(true));

  await waitFor(() => expect(result.current.value).toBe(`memory://${COVER_KEY}`));
});

it('keeps rendering a screen that is still mounted after sign-out', async () => {
  const { result } = await renderSignedIn(useParts);

  await act(() => result.current.session.signOut());

  expect(result.current).toMatchObject({ value: [], session: { status: 'signed-out' } });
});

it('gives the next account an empty query cache', async () => {
  const { result, network } = await renderSignedIn(useQueryClient);
  result.current.value.setQueryData(['toy-rescues'], ['robot']);
  network.interceptRequests(
    '/v1/sign-in',
    () => new Response(JSON.stringify(buildSignInResponse())),
  );
  await act(() => result.current.session.signOut());
  network.setOnline(true);

  await act(() => result.current.session.signIn({ email: 'other@example.com', code: '123456' }));

  expect(result.current.value.getQueryData(['toy-rescues'])).toBeUndefined();
});
