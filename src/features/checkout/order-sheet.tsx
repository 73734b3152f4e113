import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useServerAction } from '@/features/account';
import {
  ActionButton,
  ActionNotice,
  Badge,
  Button,
  Card,
  confirm,
  FormField,
  Row,
  Sheet,
  Text,
  toast,
} from '@/ui';
import type { OrderSummary } from './order-summary';
import { useStrings } from './strings';

interface ActionInput {
  label: string;
  help?: string;
  schema: z.ZodString;
}

export interface QueueAction {
  label: string;
  destructive?: boolean;
  /** Shown for confirmation before `submit` runs. */
  confirmMessage?: string;
  /** Text that staff enter first, such as a reason. It is passed to `submit`. */
  input?: ActionInput;
  submit(text: string): Promise<unknown>;
}

const MAX_SINGLE_LINE_LENGTH = 100;

interface OrderSheetProps {
  summary: OrderSummary;
  actions: QueueAction[];
  explainRefusal?(reason: string): string | undefined;
  onClose(): void;
  children: ReactNode;
}

export function OrderSheet({
  summary,
  actions,
  explainRefusal,
  onClose,
  children,
}: OrderSheetProps): ReactNode {
  const t = useStrings();
  const [selectedAction, setSelectedAction] = useState<QueueAction>();
  const inputSchema = selectedAction?.input?.schema ?? z.string();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: inputSchema })),
    defaultValues: { text: '' },
  });
  const serverAction = useServerAction((reason) => {
    if (reason === 'invalidStatusChange') return t('refusal.invalidStatusChange');
    if (reason === 'paymentsUnavailable') return t('unavailable.title');
    return explainRefusal?.(reason);
  });

  async function submitAction(action: QueueAction, text: string): Promise<void> {
    if (!(await serverAction.run(() => action.submit(text)))) return;
    onClose();
    toast(t('queue.saved'));
  }

  async function selectAction(action: QueueAction): Promise<void> {
    setSelectedAction(action);
    if (action.input) return;
    const { label, confirmMessage: message, destructive } = action;
    const isConfirmed =
      !message || (await confirm({ title: label, message, confirmLabel: label, destructive }));
    if (isConfirmed) await submitAction(action, '');
  }

  // The input step reuses the mounted `Sheet`, because iOS cannot swap two modals in one frame.
  if (selectedAction?.input) {
    const { label, destructive, confirmMessage, input } = selectedAction;
    const maxLength = input.schema.maxLength ?? 0;
    return (
      <Sheet
        title={label}
        unsaved={formState.isDirty}
        onClose={onClose}
        footer={
          <ActionButton
            action={serverAction}
            variant={destructive ? 'danger' : 'filled'}
            label={label}
            onPress={handleSubmit(({ text }) => submitAction(selectedAction, text))}
          />
        }
      >
        <Text variant="bodyStrong">{summary.title}</Text>
        {confirmMessage ? <Text color="soft">{confirmMessage}</Text> : null}
        <FormField
          control={control}
          name="text"
          label={input.label}
          help={input.help}
          limit={maxLength}
          multiline={maxLength > MAX_SINGLE_LINE_LENGTH}
        />
      </Sheet>
    );
  }

  const buttons = actions.map((action, index) => {
    const defaultVariant = index === 0 ? 'filled' : 'tonal';
    const isSelected = action.label === selectedAction?.label;
    return (
      <Button
        key={action.label}
        label={action.label}
        variant={action.destructive ? 'dangerText' : defaultVariant}
        busy={serverAction.busy && isSelected}
        disabled={serverAction.offline || (serverAction.busy && !isSelected)}
        onPress={() => selectAction(action)}
      />
    );
  });

  return (
    <Sheet
      title={summary.title}
      onClose={onClose}
      footer={
        actions.length > 0 && (
          <>
            <ActionNotice action={serverAction} />
            {buttons}
          </>
        )
      }
    >
      <Row justify="space-between" wrap>
        <Badge {...summary.status} />
        {summary.amount ? <Text variant="heading">{summary.amount}</Text> : null}
      </Row>
      <Card>{children}</Card>
    </Sheet>
  );
}
