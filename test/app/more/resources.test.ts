import { createFakeServer } from '../../fakeServer/createFakeServer';
import { createResource } from '../../fakeServer/fixtures';
import { listTexts, openMoreScreen, pressControl } from '../rig/controls';
import { renderApp } from '../rig/renderApp';

test('resources are grouped by category whatever its case, with the social group first', async () => {
  const server = createFakeServer();
  const categories = ['other', 'Books', 'Website', 'books', 'social', 'website'];
  server.content.resources = categories.map((category) => createResource({ category }));

  await openMoreScreen(await renderApp({ server }), 'Resources');

  expect(listTexts(/social|books|website|explore/i)).toEqual([
    'On social networks',
    'Websites',
    'Books',
    'More to explore',
  ]);
});

test('a resource opens in the browser', async () => {
  const app = await renderApp();
  await openMoreScreen(app, 'Resources');

  await pressControl('button', /Our community group/);

  expect(app.phone.openedUrls).toEqual(['https://example.org/resource']);
});
