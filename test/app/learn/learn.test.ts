import { contentRoutes } from '@stillpond/contract/routes/content';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { CODES, createBlogPost, createReading, createWisdomItem } from '../../fakeServer/fixtures';
import { listTexts, pressControl } from '../rig/controls';
import { renderApp } from '../rig/renderApp';

async function openSection(name: string) {
  await pressControl('tab', 'Learn');
  await pressControl('tab', name);
}

async function renderSection(name: string, content: object = {}) {
  const server = createFakeServer();
  Object.assign(server.content, content);
  const app = await renderApp({ server, code: CODES.group });
  await openSection(name);
  return app;
}

describe('readings', () => {
  test('a reading opens offline after a restart', async () => {
    const app = await renderSection('Readings');
    await app.setOnline(false);
    await app.restart();

    await openSection('Readings');
    await pressControl('button', /What awareness is/);

    expect(screen.getByText('wanders')).toHaveStyle({ fontWeight: 'bold' });
  });

  test('only web, mail and phone links open', async () => {
    const bodyMarkdown = '[Web link](https://example.org) and [App link](otherapp://pay)';
    const { phone } = await renderSection('Readings', {
      readings: [createReading({ bodyMarkdown })],
    });
    await pressControl('button', /A reading/);

    fireEvent.press(screen.getByText('Web link'));
    fireEvent.press(screen.getByText('App link'));

    expect(phone.openedUrls).toEqual(['https://example.org']);
  });

  test('a list that never arrived offers a retry', async () => {
    const server = createFakeServer();
    const stopFailing = server.fail(contentRoutes.readings);
    await renderApp({ server });
    await openSection('Readings');

    stopFailing();
    await pressControl('button', 'Try again');

    expect(screen.getByText('What awareness is')).toBeOnTheScreen();
  });
});

describe('blog', () => {
  test('posts run newest first, and later weeks follow as coming up', async () => {
    await renderSection('Blog', { blog: [1, 5, 3, 4, 2].map((week) => createBlogPost({ week })) });

    expect(listTexts(/Week \d$/)).toEqual([
      'Week 3',
      'Week 2',
      'Week 1',
      'Coming up · Week 4',
      'Coming up · Week 5',
    ]);
  });

  test('a tick in the reader shows on Home', async () => {
    const app = await renderSection('Blog');
    await pressControl('button', /Meeting your limits kindly/);

    await pressControl('checkbox', 'Stretch once');
    await pressControl('button', 'Back');
    await app.navigate('Tabs', { screen: 'Home' });

    expect(screen.getByRole('checkbox', { name: 'Stretch once' })).toBeChecked();
  });

  test('the checklist starts afresh the next day', async () => {
    const app = await renderSection('Blog');
    await pressControl('button', /Meeting your limits kindly/);
    await pressControl('checkbox', 'Stretch once');

    await app.setAppState('background');
    app.phone.clock.setTime('2027-01-21T07:00:00Z');
    await app.setAppState('active');

    expect(screen.getByRole('checkbox', { name: 'Stretch once' })).not.toBeChecked();
  });
});

describe('wisdom', () => {
  test('a poem keeps its line breaks', async () => {
    const text = 'First line\nSecond line\n\nThird line';

    await renderSection('Wisdom', { wisdom: [createWisdomItem({ type: 'poem', text })] });

    expect(listTexts(/^First line/)).toEqual([text]);
  });

  test('a favourite outlasts a restart', async () => {
    const wisdom = ['Saying one', 'Saying two'].map((text) => createWisdomItem({ text }));
    const app = await renderSection('Wisdom', { wisdom });
    await pressControl('checkbox', 'Favourite: Saying two');

    await app.restart();
    await openSection('Wisdom');
    await pressControl('radio', 'Favourites');

    expect(listTexts(/^Saying/)).toEqual(['Saying two']);
  });
});
