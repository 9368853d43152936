import { MAX_SERVINGS, MIN_SERVINGS } from '@tavola/domain/catalogue';
import { MAX_BURNERS } from '@tavola/domain/coaching';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useOnline } from '../../data/online.ts';
import { common } from '../../i18n/common.ts';
import { useStrings } from '../../i18n/strings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { DateTimeField } from '../../platform/date-time-field';
import { Button } from '../../ui/button.tsx';
import { Disclosure } from '../../ui/disclosure.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { space } from '../../ui/theme.ts';
import { UsesCard } from '../accounts/uses-card.tsx';
import { useRecipes } from '../catalogue/use-catalogue.ts';
import { PastTimelines } from '../timeline/past-timelines.tsx';
import { CourseSlot } from './course-slot.tsx';
import { initialValues, SLOTS, withChange, type FormValues } from './form-values.ts';
import { ObstacleSheet } from './obstacle-sheet.tsx';
import { strings } from './strings.ts';
import { useGenerate } from './use-generate.ts';

export function CoachingScreen({ route }: ScreenProps<'Coaching'>): ReactNode {
  const t = useStrings(strings);
  const tCommon = useStrings(common);
  const isOnline = useOnline();
  const { control, setValue, getValues, reset } = useForm<FormValues>({
    defaultValues: initialValues(new Date()),
  });
  const values = useWatch({ control }) as FormValues;
  const { generate, busy, obstacle, dismiss } = useGenerate();
  const [offered, ...slotted] = useRecipes([
    route.params?.recipeId ?? '',
    ...SLOTS.map((course) => values.slots[course]),
  ]);
  const recipes = slotted.filter((recipe) => recipe !== undefined);
  const [offeredId, offeredCourse] = [offered?.id, offered?.course];
  useEffect(() => {
    if (offeredId && offeredCourse) setValue(`slots.${offeredCourse}`, offeredId);
  }, [route.params, offeredId, offeredCourse, setValue]);

  const changes = obstacle?.changes ?? [];
  const footer = (
    <View style={{ gap: space.sm }}>
      {!isOnline && <Notice message={t('offline')} />}
      {obstacle && changes.length === 0 && <Notice tone="error" message={obstacle.message} />}
      <Button
        label={t('generate')}
        disabled={!isOnline}
        busy={busy}
        onPress={() => generate(getValues(), recipes)}
      />
    </View>
  );
  return (
    <Screen title={tCommon('coaching')} footer={footer}>
      <UsesCard />
      <Section title={t('menu')} detail={t('intro')}>
        {SLOTS.map((course, position) => (
          <CourseSlot
            key={course}
            course={course}
            recipe={slotted[position]}
            onChange={(id) => {
              setValue(`slots.${course}`, id);
              dismiss();
            }}
          />
        ))}
      </Section>
      <Section title={t('when')}>
        <DateTimeField
          label={t('when')}
          value={values.target}
          onChange={(target) => {
            setValue('target', target);
            dismiss();
          }}
        />
      </Section>
      <Section title={t('kitchen')} gap={space.sm}>
        <Stepper
          label={tCommon('servings')}
          value={values.servings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={(next) => setValue('servings', next)}
        />
        <Stepper
          label={t('burners')}
          value={values.burners}
          min={1}
          max={MAX_BURNERS}
          onChange={(next) => setValue('burners', next)}
        />
        <SwitchRow label={t('oven')} value={values.oven} onChange={(next) => setValue('oven', next)} />
        <Disclosure title={t('more')}>
          <Segmented
            label={t('style')}
            value={values.style}
            onChange={(next) => setValue('style', next)}
            options={(['together', 'in_courses'] as const).map((value) => ({ value, label: t(value) }))}
          />
          <Stepper
            label={t('cooks')}
            value={values.cooks}
            min={1}
            max={2}
            onChange={(next) => setValue('cooks', next)}
          />
          <SwitchRow
            label={t('allowNight')}
            value={values.allowNight}
            onChange={(next) => setValue('allowNight', next)}
          />
        </Disclosure>
      </Section>
      <PastTimelines />
      {obstacle && changes.length > 0 && (
        <ObstacleSheet
          message={obstacle.message}
          changes={changes}
          recipes={recipes}
          onClose={dismiss}
          onApply={(change) => {
            reset(withChange(getValues(), change));
            dismiss();
          }}
        />
      )}
    </Screen>
  );
}
