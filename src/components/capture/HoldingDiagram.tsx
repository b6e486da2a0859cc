import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTones } from '../theme';

/** Two panels: the arrangement from the side, and what the camera sees from above. */
export function HoldingDiagram({ isPractice }: { isPractice: boolean }): ReactNode {
  const { page, primary, soft, strong } = useTones();
  const subject = isPractice ? 'a coin lying on it' : 'the nipple resting on it at one edge';
  return (
    <View
      accessible
      role="img"
      aria-label={`A phone held flat above a level card, with ${subject}. All four corners of the card are in view.`}
      style={{ aspectRatio: 2 }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 300 150">
        <Path d="M0 0H178V150H0ZM180 0H300V150H180Z" fill={soft.background} />
        <Path d="M100 30L50 112H150Z" fill={page.background} />
        <G fill={strong.background}>
          <Rect x={86} y={16} width={78} height={10} rx={4} />
          <Rect x={94} y={24} width={12} height={6} rx={2} />
          <Rect x={54} y={112} width={92} height={5} rx={1} />
          <Rect x={198} y={50} width={84} height={53} rx={4} />
        </G>
        <Path
          d="M191 55V43H203M277 43H289V55M289 98V110H277M203 110H191V98"
          fill="none"
          stroke={strong.background}
          strokeWidth={2}
        />
        <G fill={primary.background}>
          {isPractice ? (
            <>
              <Rect x={86} y={107} width={28} height={5} rx={1} />
              <Circle cx={240} cy={76.5} r={13} />
            </>
          ) : (
            <>
              <Path d="M0 40C14 62 55 72 55 104C55 130 28 144 0 144ZM52 98H62A7 7 0 0 1 62 112H52Z" />
              <Path d="M190 150A50 50 0 0 1 290 150ZM232 104V93A8 8 0 0 1 248 93V104Z" />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
