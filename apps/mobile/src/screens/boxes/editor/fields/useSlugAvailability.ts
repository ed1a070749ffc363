import { useEffect, useState } from 'react';

import { isSlugAvailable, type OwnerBox } from '../../../../store/boxes';
import { useIsOffline } from '../../../../store/connectivity';
import { validateBoxInput } from '../../boxValidation';

export const SLUG_DEBOUNCE_MS = 400;

/** `unknown` means that the server could not be asked. It still checks the slug on save. */
export type SlugAvailability =
  'unchanged' | 'invalid' | 'checking' | 'available' | 'taken' | 'unknown';

function fetchAvailability(slug: string, boxId: string | undefined): Promise<SlugAvailability> {
  return isSlugAvailable(slug, boxId).then(
    (isAvailable) => (isAvailable ? 'available' : 'taken'),
    () => 'unknown',
  );
}

/** Returns the availability if it is known without a request, or else `checking`. */
function getLocalAvailability(
  slug: string | undefined,
  box: OwnerBox | undefined,
  isOffline: boolean,
): SlugAvailability {
  if (slug === undefined || slug === box?.slug) return 'unchanged';
  if (validateBoxInput({ slug }).slug) return 'invalid';
  return isOffline ? 'unknown' : 'checking';
}

export function useSlugAvailability(
  slug: string | undefined,
  box: OwnerBox | undefined,
): SlugAvailability {
  const localAvailability = getLocalAvailability(slug, box, useIsOffline());
  const requestedSlug = localAvailability === 'checking' ? slug : undefined;
  const boxId = box?.id;
  const [result, setResult] = useState<{ slug: string; availability: SlugAvailability }>();

  useEffect(() => {
    if (requestedSlug === undefined) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const availability = await fetchAvailability(requestedSlug, boxId);
      if (isCurrent) setResult({ slug: requestedSlug, availability });
    }, SLUG_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [requestedSlug, boxId]);

  return result && result.slug === requestedSlug ? result.availability : localAvailability;
}
