import type { NumberProblem, NumberRule } from '@dawnline/core/numbers/typed-number';
import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { TextField } from '@/ui/text-field';
import { numberProblemMessage } from './number-problem';

interface Props<Form extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Form, unknown, FieldValues>;
  name: FieldPathByValue<Form, string>;
}

function BoundField<Form extends FieldValues>({
  control,
  name,
  wordError,
  ...input
}: Props<Form> & {
  wordError: (error: FieldError, typed: string) => string | undefined;
}): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && wordError(error, value)}
    />
  );
}

/** Text past the limit gets a message. Cutting it off would lose the end of a paste unnoticed. */
export function WordsField<Form extends FieldValues>({
  limit,
  whenEmpty,
  whenTaken,
  ...field
}: Props<Form> & { limit: number; whenEmpty?: string; whenTaken?: string }): ReactNode {
  const { t } = useTranslation();
  const wordError = ({ type, message }: FieldError): string | undefined => {
    if (type === 'too_big') return t('log.tooLong', { max: format.number(limit) });
    return message === 'taken' ? whenTaken : whenEmpty;
  };
  return <BoundField {...field} wordError={wordError} />;
}

export function NumberField<Form extends FieldValues>({
  rule,
  ...field
}: Props<Form> & { rule: NumberRule }): ReactNode {
  return (
    <BoundField
      selectTextOnFocus
      inputMode={rule.whole ? 'numeric' : 'decimal'}
      {...field}
      wordError={({ message }, typed) =>
        numberProblemMessage(message as NumberProblem, rule, typed)
      }
    />
  );
}
