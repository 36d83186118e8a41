import { sessionCredentials } from '@stillpond/app/stores/credentials';
import { joinWithCode } from '@stillpond/app/stores/enrolment';
import { refreshContent } from '@stillpond/app/stores/refreshStore';
import {
  endMemberSession,
  loadSession,
  selectIsSignedIn,
  useSessionStore,
} from '@stillpond/app/stores/sessionStore';
import { accessRoutes } from '@stillpond/contract/routes/access';
import { contentRoutes } from '@stillpond/contract/routes/content';

import { CODES, createMember } from '../../fakeServer/fixtures';
import { resetStores } from '../rig/stores';
import { installTestPhone, signInTestPhone, type TestPhone } from '../rig/testPhone';

const member = createMember();
let phone: TestPhone;

const getSession = () => useSessionStore.getState();

function listRequests(path: string) {
  return phone.server.requests.filter((request) => request.path === path);
}

async function restartSession() {
  resetStores();
  await loadSession();
}

beforeEach(async () => {
  phone = installTestPhone();
  await loadSession();
});

describe('a fresh install', () => {
  it('never sends a token that an earlier install left in the keychain', async () => {
    phone.tokenVault.token = 'stale-token';

    expect(await sessionCredentials.getToken()).toBeNull();
  });
});

describe('a guest', () => {
  beforeEach(async () => {
    await joinWithCode(CODES.oneCourse);
    phone.server.requests = [];
  });

  it('keeps the token out of ordinary storage', () => {
    expect([...phone.keyValueStore.rows.values()].join()).not.toContain(phone.tokenVault.token);
  });

  it('repeats a request under a new token when the old one has expired', async () => {
    phone.server.callersByToken.clear();

    const me = await phone.api.request(accessRoutes.getMe);

    expect(me.codeUsed).toBe(CODES.oneCourse);
  });

  it('renews once for requests that are rejected together', async () => {
    phone.server.callersByToken.clear();

    await Promise.all([
      phone.api.request(contentRoutes.tracks),
      phone.api.request(contentRoutes.blog),
    ]);

    expect(listRequests('/codes/validate')).toHaveLength(1);
  });

  it('renews as the same install when the keychain has lost the token', async () => {
    const { installId } = getSession();
    phone.tokenVault.token = null;
    await restartSession();

    await refreshContent();

    expect(listRequests('/codes/validate')).toMatchObject([{ body: { installId } }]);
  });

  it('loses access when the code is revoked', async () => {
    phone.server.revokeCode();

    await expect(refreshContent()).rejects.toMatchObject({ code: 'code_revoked' });

    expect(getSession().access).toBe('revoked');
  });

  it.each(['forbidden', 'unauthenticated', 'internal_error', 'timeout', 'network_error'] as const)(
    'keeps access when every request fails with %s',
    async (failure) => {
      phone.server.fail('all', failure);

      await expect(refreshContent()).rejects.toMatchObject({ code: failure });

      expect(getSession().access).toBe('granted');
    },
  );

  it('ignores an online check that was sent before signing in', async () => {
    const releaseRequests = phone.server.delay(accessRoutes.getMe);
    const guestRefresh = refreshContent();
    await signInTestPhone(phone, member);

    releaseRequests();
    await guestRefresh;

    expect(selectIsSignedIn(getSession())).toBe(true);
  });
});

describe('a member', () => {
  beforeEach(async () => {
    await joinWithCode(CODES.oneCourse);
    await signInTestPhone(phone, member);
  });

  it('is still signed in after a keychain read that throws', async () => {
    await restartSession();
    phone.tokenVault.isLocked = true;
    await expect(refreshContent()).rejects.toThrow();

    phone.tokenVault.isLocked = false;

    expect((await phone.api.request(accessRoutes.getMe)).member).toEqual(member);
    expect(selectIsSignedIn(getSession())).toBe(true);
  });

  it('keeps their identity and their course when the sign-in expires', async () => {
    phone.server.callersByToken.clear();

    await refreshContent();

    expect(getSession()).toMatchObject({ access: 'granted', member, isSignInExpired: true });
  });

  it('stays a member after entering a new code in place of a revoked one', async () => {
    phone.server.revokeCode();
    await expect(refreshContent()).rejects.toThrow();

    await joinWithCode(CODES.group);

    expect((await phone.api.request(accessRoutes.getMe)).member).toEqual(member);
  });

  it('is a guest after signing out', async () => {
    await endMemberSession();

    expect((await phone.api.request(accessRoutes.getMe)).member).toBeNull();
  });

  it('never has a request with its own token repeated as a guest', async () => {
    const { token } = phone.tokenVault;
    phone.server.callersByToken.clear();

    const request = phone.api.request(accessRoutes.getMe, {}, { token });

    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
