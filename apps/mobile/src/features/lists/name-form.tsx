import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@tavola/domain/lists';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useStrings } from '../../i18n/strings.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { space } from '../../ui/theme.ts';
import { strings } from './strings.ts';

const schema = z.object({ name: nameSchema });

export function NameForm({
  name,
  submitLabel,
  onSubmit,
}: {
  name: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
}): ReactNode {
  const t = useStrings(strings);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { name } });
  const submit = handleSubmit((values) => onSubmit(values.name));
  return (
    <View style={{ gap: space.md }}>
      <FormField control={control} name="name" label={t('listName')} describeError={() => t('badName')} />
      <Button label={submitLabel} onPress={() => void submit()} />
    </View>
  );
}
