import { renderHook } from '@testing-library/react-native';

import { buildBox } from '../../../../../test/factories';
import { buildErrorResponse } from '../../../../../test/httpStub';
import { advanceTime, runAction, startTestApp } from '../../../../../test/testApp';
import { SLUG_DEBOUNCE_MS, useSlugAvailability } from './useSlugAvailability';

const ROUTE = 'GET /slugs/:slug';
const box = buildBox();

function renderAvailability(initialSlug: string) {
  return renderHook((slug: string) => useSlugAvailability(slug, box), {
    initialProps: initialSlug,
  });
}

describe('useSlugAvailability', () => {
  test('requests only the slug at which typing pauses', async () => {
    const { server } = await startTestApp();
    const { rerender } = renderAvailability('our');

    rerender('our-team');
    await advanceTime(SLUG_DEBOUNCE_MS);

    expect(server.getRequests(ROUTE)).toMatchObject([{ params: { slug: 'our-team' } }]);
  });

  test('ignores a late response for an earlier slug', async () => {
    const { server } = await startTestApp();
    server.on(ROUTE, ({ params }) => ({ available: params.slug === 'our-team' }));
    const releaseResponse = server.delayNextResponse(ROUTE);
    const { result, rerender } = renderAvailability('our');
    await advanceTime(SLUG_DEBOUNCE_MS);
    rerender('our-team');
    await advanceTime(SLUG_DEBOUNCE_MS);

    await runAction(releaseResponse);

    expect(result.current).toBe('available');
  });

  test.each([
    [box.slug, 'unchanged'],
    ['a/b', 'invalid'],
  ])('reports %j as %s without a request', async (slug, expectedAvailability) => {
    const { server } = await startTestApp();

    const { result } = renderAvailability(slug);
    await advanceTime(SLUG_DEBOUNCE_MS);

    expect(result.current).toBe(expectedAvailability);
    expect(server.getRequests(ROUTE)).toEqual([]);
  });

  test('reports a failed request as unknown', async () => {
    const { server } = await startTestApp();
    server.on(ROUTE, () => buildErrorResponse(500, 'internal_error'));

    const { result } = renderAvailability('our-team');
    await advanceTime(SLUG_DEBOUNCE_MS);

    expect(result.current).toBe('unknown');
  });
});
