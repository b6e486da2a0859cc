import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { CapturedFrame } from '../../services/camera/camera';
import type { ViewTransform } from '../../utils/viewTransform';

type TransformedPhotoProps = {
  frame: CapturedFrame;
  transform: DerivedValue<ViewTransform>;
  testID?: string;
};

export function TransformedPhoto({ frame, transform, testID }: TransformedPhotoProps): ReactNode {
  // The worklet captures only these numbers: capturing `frame` would copy its pixels to the UI runtime.
  const { width, height } = frame.image;
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    // A view scales about its centre.
    return {
      transform: [
        { translateX: x + (width * (scale - 1)) / 2 },
        { translateY: y + (height * (scale - 1)) / 2 },
        { scale },
      ],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.photo, { width, height }, animatedStyle]}>
      <frame.Picture />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', left: 0, top: 0 } });
