import { type ReactElement, useEffect, useState } from 'react';

import { type ApiError, toApiError } from '../../api/errors';
import type { PublicBox } from '../../api/generated';
import type { StackScreenProps } from '../../navigation/routes';
import { subscribeToReconnect } from '../../store/connectivity';
import { openBox } from '../../store/submitter/access';
import { type Delivery, recoverDelivery } from '../../store/submitter/submission';
import { ReplyCodeView } from './ReplyCodeView';
import { SubmitFlow } from './SubmitFlow';
import { SubmitSkeleton } from './SubmitSkeleton';
import { UnavailableBoxView } from './UnavailableBoxView';

type SubmitState =
  | { status: 'loading' }
  | { status: 'open'; box: PublicBox }
  | { status: 'unavailable'; error: ApiError }
  | { status: 'delivered'; delivery: Delivery };

async function loadSubmitState(slug: string, channelToken?: string): Promise<SubmitState> {
  try {
    const delivery = await recoverDelivery(slug);
    if (delivery) return { status: 'delivered', delivery };
    return { status: 'open', box: await openBox(slug, channelToken) };
  } catch (error) {
    return { status: 'unavailable', error: toApiError(error) };
  }
}

export function SubmitScreen({ route }: StackScreenProps<'Submit'>): ReactElement {
  const { slug, channelToken } = route.params;
  const [state, setState] = useState<SubmitState>({ status: 'loading' });
  const [previousParams, setPreviousParams] = useState(route.params);

  // Following the link again reuses this screen, which may still show an outdated result.
  if (route.params !== previousParams) {
    setPreviousParams(route.params);
    if (state.status !== 'open') setState({ status: 'loading' });
  }

  useEffect(() => {
    if (state.status === 'loading') void loadSubmitState(slug, channelToken).then(setState);
  }, [state.status, slug, channelToken]);

  useEffect(() => {
    if (state.status !== 'unavailable') return;
    return subscribeToReconnect(() => setState({ status: 'loading' }));
  }, [state.status]);

  switch (state.status) {
    case 'loading':
      return <SubmitSkeleton />;
    case 'open':
      return (
        <SubmitFlow
          slug={slug}
          channelToken={channelToken}
          initialBox={state.box}
          onUnavailable={(error) => setState({ status: 'unavailable', error })}
          onDelivered={(delivery) => setState({ status: 'delivered', delivery })}
        />
      );
    case 'unavailable':
      return (
        <UnavailableBoxView
          slug={slug}
          error={state.error}
          onRetry={() => setState({ status: 'loading' })}
        />
      );
    case 'delivered':
      return <ReplyCodeView delivery={state.delivery} />;
  }
}
