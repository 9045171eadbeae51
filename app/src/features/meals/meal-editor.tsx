import { mealFormSchema, type MealForm } from '@dawnline/core/nutrition/meal-form';
import type { Meal } from '@dawnline/core/records/meal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/navigation/back-header';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Columns } from '@/ui/split-view';
import { DiscardDialog } from '../log/discard-dialog';
import { SaveFailure } from '../log/save-failure';
import { useLoggingToday } from '../log/use-logging-clock';
import { MealInputs } from './meal-inputs';
import { PhotoPreview } from './photo-preview';
import { PhotoWell } from './photo-well';
import { useMealWrites } from './use-meal-writes';
import { usePhotoIntake } from './use-photo-intake';

interface Props {
  /** Null for a new meal. */
  meal: Meal | null;
  initial: MealForm;
}

export function MealEditor({ meal, initial }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useLoggingToday();
  const { save, remove, isSaving, error, writtenOn } = useMealWrites(meal);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(mealFormSchema),
    defaultValues: initial,
    mode: 'onChange',
  });
  const { field: photoKey } = useController({ control, name: 'photoKey' });
  const intake = usePhotoIntake(photoKey.onChange);

  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(formState.isDirty && !writtenOn, ({ data }) => setExit(data.action));
  useEffect(() => {
    if (!writtenOn) return;
    const params = { section: 'meals', date: writtenOn === today ? undefined : writtenOn } as const;
    navigation.navigate('Tabs', { screen: 'Log', params }, { pop: true });
  }, [navigation, today, writtenOn]);

  return (
    <Screen
      header={
        <BackHeader
          close
          title={t(meal ? 'log.editor.editTitle' : 'log.meals.add')}
          trailing={
            meal && (
              <IconButton
                icon="trash-2"
                label={t('log.editor.delete')}
                onPress={() => remove(meal)}
              />
            )
          }
        />
      }
      footer={
        <>
          <SaveFailure error={error} />
          <Button
            label={t('log.editor.save')}
            busy={isSaving}
            disabled={intake.isPreparing}
            onPress={() => void handleSubmit(save)()}
          />
        </>
      }
    >
      <Columns
        start={
          photoKey.value ? (
            <PhotoPreview photoKey={photoKey.value} onRemove={() => photoKey.onChange(null)} />
          ) : (
            <PhotoWell intake={intake} />
          )
        }
        end={<MealInputs control={control} isNew={!meal} focus={setFocus} />}
      />
      {exit && (
        <DiscardDialog onDiscard={() => navigation.dispatch(exit)} onKeep={() => setExit(null)} />
      )}
    </Screen>
  );
}
