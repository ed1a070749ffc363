import { html, trustMarkup } from './html';

describe('html', () => {
  test('escapes interpolated text', () => {
    expect(html`${`<b class="a">Q&A's</b>`}`.markup).toBe(
      '&#60;b class=&#34;a&#34;&#62;Q&#38;A&#39;s&#60;/b&#62;',
    );
  });

  test('escapes the text of nested templates only once', () => {
    const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

    expect(html`<b>${items}</b>`.markup).toBe('<b><i>a&#38;b</i><i>c</i></b>');
  });

  test('renders zero but not null or false', () => {
    expect(html`${null}${false}${0}`.markup).toBe('0');
  });

  test('inserts trusted markup unchanged', () => {
    expect(html`${trustMarkup('<br>')}`.markup).toBe('<br>');
  });
});
