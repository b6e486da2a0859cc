import { useId, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SPACING, TILE_HEIGHT, TYPOGRAPHY, useTextColor } from '../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';

export function Field({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}

type TextFieldProps = TextInputProps & { label: string; hint: string; error?: string };

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const color = useTextColor();
  const descriptionId = useId();
  return (
    <Field label={label}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={descriptionId}
        autoComplete="off"
        style={[styles.input, TYPOGRAPHY.body, { color, borderColor: color }, style]}
        {...props}
      />
      <View id={descriptionId} style={styles.field}>
        {error !== undefined && <Banner tone="danger" title={error} />}
        <AppText variant="caption">{hint}</AppText>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: TILE_HEIGHT,
    borderWidth: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
