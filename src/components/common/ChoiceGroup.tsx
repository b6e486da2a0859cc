import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import { Button, TileRow } from './Button';

type ChoiceGroupProps<Value extends string> = {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
};

export function ChoiceGroup<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <TileRow role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(optionLabels) as Value[]).map((option) => (
        <Button
          key={option}
          role="radio"
          aria-checked={option === value}
          label={optionLabels[option]}
          tone={option === value ? 'strong' : 'soft'}
          style={styles.option}
          isRepeatable
          onPress={() => onChange(option)}
        />
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, maxWidth: '100%' },
  option: { minHeight: TOUCH_TARGET },
});
