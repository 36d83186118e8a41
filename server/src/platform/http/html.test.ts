import { expect, test } from 'vitest';

import { html, renderMarkdown } from './html';

test('escapes text for elements and attributes', () => {
  expect(html`${`<b class="x">'&'`}`.markup).toBe('&lt;b class=&quot;x&quot;&gt;&#39;&amp;&#39;');
});

test('keeps nested templates as markup', () => {
  const words = ['a', '<'].map((text) => html`<b>${text}</b>`);

  expect(html`${words}`.markup).toBe('<b>a</b><b>&lt;</b>');
});

test('drops the address of a Markdown link that would run script', () => {
  expect(renderMarkdown('[tap](javascript:run)').markup).toBe('<p><a href="">tap</a></p>');
});
