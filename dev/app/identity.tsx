import { useState, type ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import type { Identity } from '@/services/identity';
import { Avatar, Button, Field, GroupedList, ListRow, present, Section, Sheet } from '@/ui';
import { TEST_ACCOUNTS, unsignedGoogleToken, type TestAccount } from '../accounts';

type Choice = TestAccount | 'refuse' | null;

function AccountChooser({ onChoose }: { onChoose(choice: Choice): void }): ReactNode {
  const t = useCommon();
  const [name, setName] = useState('');
  const [email, setEmail] = useState('');
  return (
    <Sheet title="Choose a test account" onClose={() => onChoose(null)}>
      <GroupedList>
        {Object.values(TEST_ACCOUNTS).map((account) => (
          <ListRow
            key={account.uid}
            leading={<Avatar name={account.name} size={44} />}
            title={`${account.name} · ${t(`role.${account.role}`)}`}
            detail={account.email}
            onPress={() => onChoose(account)}
          />
        ))}
      </GroupedList>
      <Section title="Another account">
        <Field label="Account name" value={name} onChangeText={setName} />
        <Field
          label="Account email"
          inputMode="email"
          autoCapitalize="none"
          value={email}
          onChangeText={setEmail}
        />
        <Button
          variant="tonal"
          label="Use this account"
          disabled={!name.trim() || !email.includes('@')}
          onPress={() => onChoose({ name: name.trim(), email: email.trim().toLowerCase() })}
        />
        <Button
          variant="dangerText"
          label="Refuse the sign-in"
          onPress={() => onChoose('refuse')}
        />
      </Section>
    </Sheet>
  );
}

export const testIdentity: Identity = {
  async signIn({ withIdToken }) {
    const choice = await present<Choice>((choose) => <AccountChooser onChoose={choose} />);
    if (choice === 'refuse') throw new Error('The test sign-in was refused.');
    if (choice) await withIdToken(unsignedGoogleToken(choice));
    return choice !== null;
  },
  signOut: () => Promise.resolve(),
};
