import { buildBox } from '../../test/factories';
import type { Box } from '../api/generated';
import { renderPoster } from './poster';

function renderBoxPoster(overrides: Partial<Box>, whiteLabel = false) {
  const box = buildBox({ url: 'https://ideas.example/b/team', ...overrides });
  return renderPoster({ box, whiteLabel, qrCodeUrl: box.url });
}

describe('renderPoster', () => {
  test('renders markup in the question as text', async () => {
    const poster = await renderBoxPoster({ question: '</title><script>alert(1)</script>' });

    expect(poster).not.toContain('<script');
  });

  test('names the app unless it is white-label', async () => {
    expect(await renderBoxPoster({}, false)).toMatch(/unsaid/i);
    expect(await renderBoxPoster({}, true)).not.toMatch(/unsaid/i);
  });

  test('sets dark text on a light brand color', async () => {
    const poster = await renderBoxPoster({ brandColor: '#F4C84A' });

    expect(poster).toContain('background: #F4C84A; color: #000000');
  });

  it.each<[Partial<Box>, string]>([
    [{ hasPassword: true }, 'You will need the box’s password.'],
    [{ emailMode: 'any' }, 'You will confirm your email;'],
    [{ emailMode: 'domains', allowedDomains: ['a.edu', 'b.edu'] }, 'your a.edu or b.edu email;'],
    [{ emailMode: 'domains', allowedDomains: ['a.edu', 'b.edu', 'c.edu'] }, 'confirm your email;'],
  ])('describes the access settings %j', async (settings, expectedText) => {
    expect(await renderBoxPoster(settings)).toContain(expectedText);
  });
});
