import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextColor } from '../theme';

export function Icon({ icon: Glyph, size = 24 }: { icon: LucideIcon; size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useTextColor()} strokeWidth={2.25} />
    </View>
  );
}
