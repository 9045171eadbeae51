import { asTypedNumber, typedNumberSchema } from '@dawnline/core/numbers/typed-number';
import { settingDrafts } from '@dawnline/core/records/settings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount, useSettings } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { Row } from '@/ui/row';
import { Value } from '@/ui/value';
import { FormSheet } from '../habits/form-sheet';
import { NumberField } from '../log/form-fields';
import { NUMBER_UNITS, ruleOf, type NumberSetting } from './number-settings';

interface Props {
  setting: NumberSetting;
}

function NumberSheet({ setting, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const rule = ruleOf(setting);
  const kind = setting === 'maxHr' ? setting : 'target';
  const form = useForm({
    resolver: zodResolver(z.object({ amount: typedNumberSchema(rule) })),
    defaultValues: { amount: asTypedNumber(useSettings()[setting]) },
  });
  return (
    <FormSheet
      title={t(`settings.numbers.${setting}`)}
      form={form}
      saveLabel={t('common.save')}
      save={({ amount }) => store.save({ settings: settingDrafts({ [setting]: amount }) })}
      onClose={onClose}
    >
      {(submit) => (
        <NumberField
          autoFocus
          selectTextOnFocus
          control={form.control}
          name="amount"
          label={t(`settings.fields.${kind}.label`)}
          hint={t(`settings.fields.${kind}.hint`)}
          unit={t(`units.${NUMBER_UNITS[setting]}`)}
          rule={rule}
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}

export function NumberRow({ setting }: Props): ReactNode {
  const { t } = useTranslation();
  const parts = format.quantityParts(useSettings()[setting], NUMBER_UNITS[setting]);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Row
        chevron
        title={t(`settings.numbers.${setting}`)}
        trailing={<Value size="heading" parts={parts} />}
        onPress={() => setEditing(true)}
      />
      {isEditing && <NumberSheet setting={setting} onClose={() => setEditing(false)} />}
    </>
  );
}
