import { useState, type ReactNode } from 'react';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSession } from '../../hooks/useServices';
import { SIDE_LABELS } from '../../utils/formatting';
import { SIDES, type Side } from '../../utils/measurement';
import {
  MAX_TYPED_DIAMETER_MM,
  MIN_TYPED_DIAMETER_MM,
  parseDiameter,
  type DiameterInputError,
} from '../../utils/parseDiameter';
import { Banner } from '../common/Banner';
import { Block } from '../common/Block';
import { Button } from '../common/Button';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { DiscardSheet } from '../common/ConfirmSheet';
import { Screen } from '../common/Screen';
import { Field, TextField } from '../common/TextField';
import type { ScreenProps } from '../navigation';
import { TYPOGRAPHY } from '../theme';

const LIMITS = `${MIN_TYPED_DIAMETER_MM}–${MAX_TYPED_DIAMETER_MM}`;

const ERROR_MESSAGES: Record<DiameterInputError, string | undefined> = {
  empty: undefined,
  'too-precise': 'Use at most one decimal place.',
  'wrong-unit': `Use millimetres, ${LIMITS}.`,
  'multiple-numbers': 'Enter just one number.',
  'out-of-range': `Enter a width of ${LIMITS} mm.`,
  'not-a-number': 'Enter a number such as 17 or 17.5.',
};

/** The first digit of a valid two-digit entry is not an error while the user is still typing. */
const INCOMPLETE_ENTRY_PATTERN = /^[1-3]$/;

export function EnterDiameterScreen({
  navigation,
  route,
}: ScreenProps<'EnterDiameter'>): ReactNode {
  const { measurements, recordDiameter } = useSession();
  const [choice, setChoice] = useState<Side | 'both'>(route.params.side);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const guard = useLeaveGuard(text.trim() !== '', 'POP_TO');

  const parsed = parseDiameter(text);
  const isIncomplete = isFocused && INCOMPLETE_ENTRY_PATTERN.test(text);
  const sides: readonly Side[] = choice === 'both' ? SIDES : [choice];
  const replacedSides = measurements.map(({ side }) => side).filter((side) => sides.includes(side));

  function calculateSize(): void {
    if (!parsed.ok) return;
    recordDiameter(sides, parsed.diameterMm, 'typed');
    navigation.popTo('Result');
  }

  return (
    <Screen
      title="Enter Diameter"
      footer={
        <Button label="Calculate" tone="primary" disabled={!parsed.ok} onPress={calculateSize} />
      }
    >
      <Block tone="page" isPadded style={{ paddingTop: 0 }}>
        <Field label="Side">
          <ChoiceGroup<Side | 'both'>
            label="Side"
            optionLabels={{ ...SIDE_LABELS, both: 'Both' }}
            value={choice}
            onChange={setChoice}
          />
        </Field>
        <TextField
          label="Diameter in mm"
          hint="The width of your nipple, without the areola. Not a flange or bra size."
          error={parsed.ok || isIncomplete ? undefined : ERROR_MESSAGES[parsed.reason]}
          value={text}
          inputMode="decimal"
          autoCorrect={false}
          style={TYPOGRAPHY.display}
          onChangeText={setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={calculateSize}
        />
      </Block>
      {replacedSides.length > 0 && (
        <Banner
          tone="caution"
          title={`This replaces what you just measured on the ${replacedSides.join(' and ')}.`}
        />
      )}
      <DiscardSheet
        guard={guard}
        title="Discard what you typed?"
        text="No size has been calculated from it yet."
      />
    </Screen>
  );
}
