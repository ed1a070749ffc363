import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, ListRow, Text } from '../../src/components';
import { copyText } from '../../src/screens/common/copyText';
import { spacing } from '../../src/theme';
import { fetchMailbox, type Mail } from '../devApi';
import { emitLink } from '../devServices';
import { useDevQuery } from '../useDevQuery';
import type { PanelProps } from './DevBarItem';
import { PanelPlaceholder } from './PanelPlaceholder';

const URL_PATTERN = /(https?|unsaid):\/\/\S+/;
const EMAIL_CODE_PATTERN = /\b\d{6}\b/;

export function MailboxPanel({ closePanel }: PanelProps): ReactElement {
  const { data: mails, hasFailed } = useDevQuery(fetchMailbox);
  if (!mails) return <PanelPlaceholder hasFailed={hasFailed} />;
  if (mails.length === 0) {
    return (
      <ListRow
        title="No mail yet"
        description="Sign-in links and verification codes arrive here."
        divider={false}
      />
    );
  }

  return (
    <Column gap="md" style={styles.list}>
      {mails.map((mail, index) => (
        <MailCard key={mails.length - index} mail={mail} closePanel={closePanel} />
      ))}
    </Column>
  );
}

function MailCard({ mail, closePanel }: PanelProps & { mail: Mail }): ReactElement {
  const url = URL_PATTERN.exec(mail.text)?.[0];
  const code = url ? undefined : EMAIL_CODE_PATTERN.exec(mail.text)?.[0];

  async function copyCode(emailCode: string): Promise<void> {
    copyText(emailCode, 'Code copied');
    await closePanel();
  }

  return (
    <Card role="group" aria-label={`Mail to ${mail.to}`}>
      <Column gap="md">
        <Column>
          <Text variant="bodyStrong">{mail.subject}</Text>
          <Text variant="caption" color="textSecondary">
            To {mail.to}
          </Text>
        </Column>
        <Text variant="small" selectable>
          {mail.text.trim()}
        </Text>
        {url && (
          <Button
            label="Open the link in the app"
            onPress={() => closePanel().then(() => emitLink(url))}
          />
        )}
        {code && <Button label={`Copy ${code}`} onPress={() => copyCode(code)} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.screenMargin } });
