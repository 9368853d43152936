import { zodResolver } from '@hookform/resolvers/zod';
import { CATEGORIES } from '@tavola/domain/catalogue';
import { manualItemSchema, type NewItem } from '@tavola/domain/lists';
import { UNITS } from '@tavola/domain/quantity';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View, StyleSheet } from 'react-native';
import type { z } from 'zod';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { strings } from './strings.ts';

export function ItemForm({ onSubmit }: { onSubmit: (item: NewItem) => void }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { control, handleSubmit, setValue } = useForm<
    z.input<typeof manualItemSchema>,
    unknown,
    z.output<typeof manualItemSchema>
  >({
    resolver: zodResolver(manualItemSchema),
    defaultValues: { name: '', quantity: '', unit: 'piece', category: 'other' },
  });
  const chosen = useWatch({ control });
  const submit = handleSubmit(({ name, ...item }) => onSubmit({ ...item, name: { en: name, ja: name } }));
  return (
    <View style={styles.form}>
      <FormField control={control} name="name" label={t('itemName')} describeError={() => t('badName')} />
      <FormField
        control={control}
        name="quantity"
        label={t('quantity')}
        keyboardType="numbers-and-punctuation"
        describeError={() => t('badQuantity')}
      />
      <View role="radiogroup" aria-label={t('unit')} style={styles.chips}>
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={format.unit(unit)}
            selected={unit === chosen.unit}
            onPress={() => setValue('unit', unit)}
          />
        ))}
      </View>
      <Text variant="small" strong>
        {t('category')}
      </Text>
      <View role="radiogroup" aria-label={t('category')} style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={format.category(category)}
            selected={category === chosen.category}
            onPress={() => setValue('category', category)}
          />
        ))}
      </View>
      <Button label={t('addItem')} onPress={() => void submit()} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
