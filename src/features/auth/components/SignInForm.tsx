import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { ActionButton, ControlledField, RoundButton } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { type SignInHandler, useSignIn } from '../hooks/useSignIn';

const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail })),
  password: z.string().min(1),
});

interface SignInFormProps {
  initialEmail: string;
  onSignIn: SignInHandler;
}

export function SignInForm({ initialEmail, onSignIn }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting, isRetrying, errorCode, submitCredentials, resetAttempt } =
    useSignIn(onSignIn);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submitForm = handleSubmit((credentials) => submitCredentials(credentials));
  const serverError = errorCode ? t(`errors.${errorCode}`) : undefined;
  const busyLabel = isRetrying ? t('signIn.retrying') : t('signIn.submitting');

  return (
    <>
      <ControlledField
        control={control}
        name="email"
        label={t('signIn.email')}
        icon="email-outline"
        errorMessage={formState.errors.email && t('signIn.invalidEmail')}
        keyboardType="email-address"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onEdit={resetAttempt}
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon="lock-outline"
        errorMessage={formState.errors.password ? t('signIn.missingPassword') : serverError}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onEdit={resetAttempt}
        onSubmitEditing={() => submitForm()}
        accessory={
          <RoundButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? t('signIn.hidePassword') : t('signIn.showPassword')}
            color="secondaryText"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <ActionButton
        label={isSubmitting ? busyLabel : t('signIn.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
        style={styles.submit}
      />
      {isRetrying && (
        <ActionButton variant="tonal" label={t('signIn.stopRetrying')} onPress={resetAttempt} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.small } });
