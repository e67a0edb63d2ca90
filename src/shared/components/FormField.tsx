import type { ReactNode, Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radii, spacing, useAppTheme } from '../design';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface FormFieldProps extends Omit<TextInputProps, 'ref'> {
  label: string;
  icon: IconName;
  errorMessage?: string;
  /** A button at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

/** The label sits above the field, because Paper's floating label is clipped at large text sizes. */
export function FormField({
  label,
  icon,
  errorMessage,
  accessory,
  ...inputProps
}: FormFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.input}>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          error={hasError}
          style={{ backgroundColor: colors.surface }}
          outlineStyle={styles.outline}
          contentStyle={[styles.content, Boolean(accessory) && styles.contentBeforeAccessory]}
          {...inputProps}
        />
        <View style={styles.icon}>
          <Icon name={icon} color="secondaryText" size="medium" />
        </View>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { justifyContent: 'center' },
  outline: { borderRadius: radii.inset },
  content: { marginLeft: spacing.page },
  contentBeforeAccessory: { marginRight: spacing.page },
  icon: { position: 'absolute', left: spacing.large, pointerEvents: 'none' },
  accessory: { position: 'absolute', right: spacing.tiny },
});
