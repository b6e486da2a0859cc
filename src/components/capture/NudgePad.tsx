import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ARROW_DIRECTIONS, useArrowKeys, type NudgeHandler } from '../../hooks/useArrowKeys';
import type { Point } from '../../utils/geometry';
import { AppText } from '../common/AppText';
import { IconButton, TileRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tile } from '../common/Tile';
import { SPACING } from '../theme';

export const NUDGE_STEP_MM = 0.1;
const REPEAT_INTERVAL_MS = 70;
/** A held button gains one step per repeat after each run of this many repeats. */
const REPEATS_PER_ACCELERATION = 10;

type Arrow = { name: string; icon: LucideIcon; direction: Point };

const ARROWS: Arrow[] = [
  { name: 'left', icon: ChevronLeft, direction: ARROW_DIRECTIONS.ArrowLeft },
  { name: 'up', icon: ChevronUp, direction: ARROW_DIRECTIONS.ArrowUp },
  { name: 'down', icon: ChevronDown, direction: ARROW_DIRECTIONS.ArrowDown },
  { name: 'right', icon: ChevronRight, direction: ARROW_DIRECTIONS.ArrowRight },
];

function NudgeButton({
  name,
  icon,
  direction,
  onNudge,
}: Arrow & { onNudge: NudgeHandler }): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatNudge = useEffectEvent((repeatCount: number) =>
    onNudge(direction, Math.ceil(repeatCount / REPEATS_PER_ACCELERATION)),
  );

  useEffect(() => {
    if (!isHeld) return undefined;
    let repeatCount = 0;
    const interval = setInterval(() => repeatNudge((repeatCount += 1)), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      label={`Nudge ${name} ${NUDGE_STEP_MM} mm`}
      icon={icon}
      style={styles.grow}
      isRepeatable
      onPress={() => onNudge(direction, 1)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

type NudgePadProps = { selectedLabel: string; onSelectNext(): void; onNudge: NudgeHandler };

export function NudgePad({ selectedLabel, onSelectNext, onNudge }: NudgePadProps): ReactNode {
  useArrowKeys(onNudge);
  return (
    <TileRow>
      <Tile
        tone="soft"
        aria-label={`${selectedLabel} selected. Switch handle`}
        style={[styles.grow, styles.selector]}
        isRepeatable
        onPress={onSelectNext}
      >
        <Icon icon={Repeat} size={18} />
        <AppText variant="caption">{selectedLabel}</AppText>
      </Tile>
      <TileRow style={styles.arrows}>
        {ARROWS.map((arrow) => (
          <NudgeButton key={arrow.name} {...arrow} onNudge={onNudge} />
        ))}
      </TileRow>
    </TileRow>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  arrows: { flexGrow: 8 },
  selector: {
    minWidth: 112,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
