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

interface InputSheetProps {
  action: QueueAction;
  input: ActionInput;
  serverAction: ReturnType<typeof useServerAction>;
  onSubmit(text: string): void;
  onClose(): void;
}

function InputSheet({
  action,
  input,
  serverAction,
  onSubmit,
  onClose,
}: InputSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: input.schema })),
    defaultValues: { text: '' },
  });
  const maxLength = input.schema.maxLength ?? 0;
  return (
    <Sheet
      title={action.label}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          action={serverAction}
          variant={action.destructive ? 'danger' : 'filled'}
          label={action.label}
          onPress={handleSubmit(({ text }) => onSubmit(text))}
        />
      }
    >
      {action.confirmMessage ? <Text color="soft">{action.confirmMessage}</Text> : null}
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
      {selectedAction?.input && (
        <InputSheet
          action={selectedAction}
          input={selectedAction.input}
          serverAction={serverAction}
          onSubmit={(text) => submitAction(selectedAction, text)}
          onClose={() => setSelectedAction(undefined)}
        />
      )}
    </Sheet>
  );
}
