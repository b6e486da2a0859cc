import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, TILE_HEIGHT, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tile, type TileProps } from './Tile';

type ButtonProps = Omit<TileProps, 'tone' | 'children'> & { label: string; tone?: Tone };

export function Button({ label, tone = 'soft', style, ...props }: ButtonProps): ReactNode {
  return (
    <Tile tone={tone} style={[styles.centered, styles.button, style]} {...props}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Tile>
  );
}

export function IconButton({
  label,
  icon,
  tone = 'soft',
  style,
  ...props
}: ButtonProps & { icon: LucideIcon }): ReactNode {
  return (
    <Tile tone={tone} aria-label={label} style={[styles.centered, style]} {...props}>
      <Icon icon={icon} />
    </Tile>
  );
}

/** Lays tiles side by side, and wraps them when their text no longer fits. */
export function TileRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TILE_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gutter },
});
