import type { ReactElement } from 'react';

import { getAccount } from '../../src/api/generated';
import { ListRow } from '../../src/components';
import { useAsyncAction } from '../../src/screens/common/useAsyncAction';
import { signInWithToken } from '../../src/store/session';
import { showToast } from '../../src/store/toast';
import { createSignInToken, fetchFixtures } from '../devApi';
import { emitLink } from '../devServices';
import { useDevQuery } from '../useDevQuery';
import type { PanelProps } from './DevBarItem';
import { PanelPlaceholder } from './PanelPlaceholder';

export function LoginsPanel({ closePanel }: PanelProps): ReactElement {
  const { data: fixtures, hasFailed } = useDevQuery(fetchFixtures);
  const signInAction = useAsyncAction(async (email: string) => {
    await signInWithToken(await createSignInToken(email));
    const { data: account } = await getAccount();
    if (account.usage.boxCount > 0) emitLink('unsaid://inbox');
    else showToast({ message: `Signed in as ${email}` });
    await closePanel();
  });
  if (!fixtures) return <PanelPlaceholder hasFailed={hasFailed} />;

  return (
    <>
      {fixtures.logins.map(({ label, description, email }) => (
        <ListRow
          key={email}
          title={label}
          description={description}
          chevron
          onPress={() => signInAction.run(email)}
        />
      ))}
      {signInAction.error && (
        <ListRow
          title="Sign-in failed"
          description={signInAction.error.message}
          destructive
          divider={false}
        />
      )}
    </>
  );
}
