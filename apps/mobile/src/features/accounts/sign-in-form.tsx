import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { sessionSchema, signInSchema, signUpSchema, type Credentials } from '@tavola/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '../../data/api.ts';
import { unwrap } from '../../data/query.ts';
import { setSession } from '../../data/session.ts';
import { useErrorMessage } from '../../i18n/errors.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { adoptSignedOutLists } from '../lists/list-store.ts';
import { strings } from './strings.ts';

export function SignInForm({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const t = useStrings(strings);
  const describe = useErrorMessage();
  const [mode, setMode] = useState<'signUp' | 'signIn'>(expiredEmail ? 'signIn' : 'signUp');
  const isNew = mode === 'signUp';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (body: Credentials) =>
      unwrap(
        api(isNew ? '/api/auth/sign-up' : '/api/auth/sign-in', {
          method: 'POST',
          body,
          token: null,
          schema: sessionSchema,
        }),
      ),
    onSuccess: ({ token, userId }, { email }) => {
      adoptSignedOutLists(userId);
      setSession({ token, userId, email });
    },
  });
  const submit = (): void => void handleSubmit((credentials) => mutate(credentials))();
  return (
    <View style={{ gap: space.lg }}>
      <Text color="muted">{t(expiredEmail ? 'expired' : 'why')}</Text>
      <Segmented
        label={t('signIn')}
        value={mode}
        onChange={setMode}
        options={(['signUp', 'signIn'] as const).map((value) => ({ value, label: t(value) }))}
      />
      <FormField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        describeError={() => t('badEmail')}
      />
      <FormField
        control={control}
        name="password"
        label={t('password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? t('newPassword') : undefined}
        describeError={() => t(isNew ? 'newPassword' : 'badPassword')}
        onSubmitEditing={submit}
      />
      {error && <Notice tone="error" message={describe(error.code)} />}
      <Button label={t(mode)} busy={isPending} onPress={submit} />
    </View>
  );
}
