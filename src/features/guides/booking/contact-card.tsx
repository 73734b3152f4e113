import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { Button, Card, Column, copyText, IconButton, Row, Text, toast } from '@/ui';
import { useStrings } from '../strings';

/** `phone` is in E.164 format. */
export function ContactCard({ label, phone }: { label: string; phone: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => toast(t('contact.failed'), { tone: 'danger' }));
  }

  return (
    <Card>
      <Row>
        <Column gap={0} grow>
          <Text variant="detail" color="muted">
            {label}
          </Text>
          <Text variant="title" selectable>
            {phone}
          </Text>
        </Column>
        <IconButton
          icon="content-copy"
          color="muted"
          label={common('action.copy')}
          onPress={() => copyText(phone)}
        />
      </Row>
      <Row gap="sm" wrap>
        <Button
          grow
          icon="phone"
          label={t('contact.call')}
          onPress={() => openLink(`tel:${phone}`)}
        />
        <Button
          grow
          variant="tonal"
          icon="whatsapp"
          label="WhatsApp"
          onPress={() => openLink(`https://wa.me/${phone.replace('+', '')}`)}
        />
      </Row>
    </Card>
  );
}
