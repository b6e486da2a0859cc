import { useContext, type KeyboardEvent, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { ToneContext, TOUCH_TARGET, useTones, type Tone } from '../theme';
import { DoubleTapGuardContext } from './DoubleTapGuard';

export type TileProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> &
  Pick<ViewProps, 'style' | 'children'> & {
    tone: Tone;
    /** True where quick repeated presses are intended. */
    isRepeatable?: boolean;
    onPress(): void;
  };

/** A pressable block: the base of every button, choice and row. */
export function Tile({
  tone,
  isRepeatable,
  onPress,
  role = 'button',
  style,
  ...props
}: TileProps): ReactNode {
  const backgroundColor = useTones()[tone].background;
  const guardPosition = useContext(DoubleTapGuardContext);

  function handlePress(event?: GestureResponderEvent): void {
    // A keyboard or screen reader press has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!isRepeatable && pageX && pageY) guardPosition({ x: pageX, y: pageY });
    onPress();
  }

  // react-native-web activates only the button role with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <ToneContext value={tone}>
      <Pressable
        role={role}
        onPress={handlePress}
        {...(role !== 'button' && { onKeyDown: handleKeyDown })}
        style={({ pressed }) => [
          styles.tile,
          { backgroundColor },
          pressed && styles.pressed,
          props.disabled && styles.disabled,
          style,
        ]}
        {...props}
      />
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
