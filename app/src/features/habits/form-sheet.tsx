import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/ui/button';
import { hapticSaved } from '@/ui/haptics';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import { SaveFailure } from '../log/save-failure';
import { DiscardChoice } from './discard-choice';

interface Props<Form extends FieldValues, Fields> {
  title: string;
  form: UseFormReturn<Form, unknown, Fields>;
  saveLabel: string;
  save: (fields: Fields) => Promise<void>;
  /** Rendered below the Save button, or below the fields if `isShort`. */
  otherAction?: ReactNode;
  onClose: () => void;
  children: (submit: () => void) => ReactNode;
}

/** Closes once saved, stays open on a failure, and asks before dropping what was typed. */
export function FormSheet<Form extends FieldValues, Fields>(props: Props<Form, Fields>): ReactNode {
  const { title, form, saveLabel, save, otherAction, onClose, children } = props;
  const { isShort } = useLayout();
  const { isDirty } = useFormState({ control: form.control });
  const [isAsking, setAsking] = useState(false);
  const saving = useMutation({
    mutationFn: (fields: Fields) => save(fields).then(hapticSaved),
    onSuccess: onClose,
  });
  const submit = (): void => {
    setAsking(false);
    if (!saving.isPending) void form.handleSubmit((fields) => saving.mutate(fields))();
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={
        isAsking ? (
          <DiscardChoice onDiscard={onClose} onKeep={() => setAsking(false)} />
        ) : (
          <>
            <SaveFailure error={saving.error} />
            <Button label={saveLabel} busy={saving.isPending} onPress={submit} />
            {!isShort && otherAction}
          </>
        )
      }
    >
      <Stack gap={14}>{children(submit)}</Stack>
      {isShort && otherAction}
    </Sheet>
  );
}
