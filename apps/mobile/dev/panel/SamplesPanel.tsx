import type { ReactElement } from 'react';

import { getErrorMessage } from '../../src/api/errorMessages';
import { ListRow, SectionLabel } from '../../src/components';
import { formatUrl } from '../../src/format/urls';
import { copyText } from '../../src/screens/common/copyText';
import { getServices } from '../../src/services';
import { importThread } from '../../src/store/submitter/threads';
import { showToast } from '../../src/store/toast';
import { fetchFixtures } from '../devApi';
import { emitLink } from '../devServices';
import { useDevQuery } from '../useDevQuery';
import type { PanelProps } from './DevBarItem';
import { PanelPlaceholder } from './PanelPlaceholder';

export function SamplesPanel({ closePanel }: PanelProps): ReactElement {
  const { data: fixtures, hasFailed } = useDevQuery(fetchFixtures);
  if (!fixtures) return <PanelPlaceholder hasFailed={hasFailed} />;

  async function openBox(url: string, password: string | null): Promise<void> {
    if (password) copyText(password, 'Password copied');
    await closePanel();
    emitLink(url);
  }

  async function openReplies(replyToken: string): Promise<void> {
    await closePanel();
    emitLink('unsaid://replies');
    await importThread(replyToken).catch((error) => showToast({ message: getErrorMessage(error) }));
  }

  return (
    <>
      <SectionLabel label="Send a suggestion" inset />
      {fixtures.boxes.map(({ url, question, description, password }) => (
        <ListRow
          key={url}
          title={question}
          description={password ? `${description}\nPassword: ${password}` : description}
          chevron
          onPress={() => openBox(url, password)}
        />
      ))}
      <SectionLabel label="Reply codes" inset />
      {fixtures.replyCodes.map(({ description, replyToken }) => (
        <ListRow
          key={replyToken}
          title={description}
          description={replyToken}
          chevron
          onPress={() => openReplies(replyToken)}
        />
      ))}
      <SectionLabel label="Link pages, without the app" inset />
      {fixtures.boxes.map(({ url, question }) => (
        <ListRow
          key={url}
          title={formatUrl(url)}
          description={question}
          chevron
          onPress={() => getServices().links.openUrl(url)}
        />
      ))}
    </>
  );
}
