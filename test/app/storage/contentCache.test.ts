import { loadContent, loadTranscript, useContentStore } from '@stillpond/app/stores/contentStore';
import { joinWithCode } from '@stillpond/app/stores/enrolment';
import { refreshContent } from '@stillpond/app/stores/refreshStore';
import { loadSession } from '@stillpond/app/stores/sessionStore';
import { contentRoutes } from '@stillpond/contract/routes/content';

import { CODES, createBlogPost, createTrack, TRACKS } from '../../fakeServer/fixtures';
import { resetStores } from '../rig/stores';
import { installTestPhone, type TestPhone } from '../rig/testPhone';

let phone: TestPhone;

async function reloadFromStorage() {
  resetStores();
  await loadSession();
  await loadContent();
}

const listRequestPaths = () => phone.server.requests.map(({ path }) => path);

beforeEach(async () => {
  phone = installTestPhone();
  await loadSession();
  await joinWithCode(CODES.oneCourse);
  await refreshContent();
  await reloadFromStorage();
  phone.server.requests = [];
});

it('costs one request when nothing has changed', async () => {
  await refreshContent();

  expect(listRequestPaths()).toEqual(['/me']);
});

it('fetches only the list that changed', async () => {
  phone.server.content.blog.push(createBlogPost());

  await refreshContent();

  expect(listRequestPaths()).toEqual(['/me', '/content/blog']);
});

it('shares one refresh between concurrent callers', async () => {
  await Promise.all([refreshContent(), refreshContent()]);

  expect(listRequestPaths()).toEqual(['/me']);
});

it('keeps a list whose fetch fails, and updates the others', async () => {
  phone.server.content.tracks = [];
  phone.server.content.blog = [];
  phone.server.fail(contentRoutes.tracks);

  await expect(refreshContent()).rejects.toThrow();

  expect(useContentStore.getState()).toMatchObject({ tracks: Object.values(TRACKS), blog: [] });
});

it('shows new content on a phone that has no space to store it', async () => {
  phone.server.content.blog = [];
  phone.keyValueStore.isFull = true;

  await expect(refreshContent()).rejects.toThrow();

  expect(useContentStore.getState().blog).toEqual([]);
});

it('reads a transcript with no network', async () => {
  phone.network.setOnline(false);

  expect(await loadTranscript(TRACKS.bodyScan.id)).toBe('Let the floor take your weight.');
});

describe('with 2,000 tracks of the longest titles', () => {
  const longText = '静'.repeat(120);
  const tracks = Array.from({ length: 2_000 }, () =>
    createTrack({ title: longText, topic: longText }),
  );

  beforeEach(async () => {
    phone.server.content.tracks = tracks;
    await refreshContent();
  });

  it('writes no row over 512 KB', () => {
    const rowSizes = Array.from(phone.keyValueStore.rows.values(), (row) => Buffer.byteLength(row));

    expect(Math.max(...rowSizes)).toBeLessThan(512 * 1024);
  });

  it('reads them all back in order', async () => {
    await reloadFromStorage();

    expect(useContentStore.getState().tracks).toEqual(tracks);
  });

  it('fetches the list again when one of its pages is lost', async () => {
    phone.keyValueStore.rows.delete('content/tracks#2');
    await reloadFromStorage();

    await refreshContent();

    expect(useContentStore.getState().tracks).toHaveLength(2_000);
  });

  it('frees the pages when the list shrinks', async () => {
    phone.server.content.tracks = [];

    await refreshContent();

    expect(phone.keyValueStore.rows.has('content/tracks#1')).toBe(false);
  });
});
