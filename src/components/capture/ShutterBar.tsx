import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { TileRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tile } from '../common/Tile';
import { SPACING, useTones } from '../theme';

const SHUTTER_DIAMETER = 56;

export type Toggle = { isOn: boolean; onToggle(): void };

type ToggleTileProps = Toggle & { label: string; accessibleLabel: string; icon: LucideIcon };

function ToggleTile({ label, accessibleLabel, icon, isOn, onToggle }: ToggleTileProps): ReactNode {
  return (
    <Tile
      role="switch"
      aria-label={accessibleLabel}
      aria-checked={isOn}
      tone={isOn ? 'strong' : 'soft'}
      style={styles.tile}
      isRepeatable
      onPress={onToggle}
    >
      <Icon icon={icon} />
      <AppText variant="caption">{label}</AppText>
    </Tile>
  );
}

type ShutterBarProps = {
  timer: Toggle;
  /** Absent when the camera has no torch. */
  torch?: Toggle;
  isEnabled: boolean;
  isCountingDown: boolean;
  onPress(): void;
};

export function ShutterBar({
  timer,
  torch,
  isEnabled,
  isCountingDown,
  onPress,
}: ShutterBarProps): ReactNode {
  const color = useTones().primary.text;
  return (
    <TileRow>
      <ToggleTile label="Timer" accessibleLabel="3-second timer" icon={Timer} {...timer} />
      <Tile
        tone="primary"
        testID="shutter"
        aria-label={isCountingDown ? 'Stop the countdown' : 'Take photo'}
        disabled={!isEnabled}
        style={[styles.tile, styles.shutter]}
        onPress={onPress}
      >
        <View style={[styles.ring, { borderColor: color }]}>
          <View
            style={[isCountingDown ? styles.square : styles.disc, { backgroundColor: color }]}
          />
        </View>
      </Tile>
      {torch && <ToggleTile label="Torch" accessibleLabel="Torch" icon={Flashlight} {...torch} />}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  shutter: { flexGrow: 4 },
  ring: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    borderRadius: SHUTTER_DIAMETER,
    borderWidth: 3,
  },
  disc: { flex: 1, margin: SPACING.xs, borderRadius: SHUTTER_DIAMETER },
  square: { flex: 1, margin: SHUTTER_DIAMETER / 4 },
});
