import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/common/AppText';
import { Banner } from '../src/components/common/Banner';
import { TileRow } from '../src/components/common/Button';
import { Icon } from '../src/components/common/Icon';
import { Tile } from '../src/components/common/Tile';
import { SPACING } from '../src/components/theme';
import { useLayoutSize } from '../src/hooks/useLayoutSize';
import {
  destroyFrame,
  type CameraPreviewProps,
  type CapturedFrame,
} from '../src/services/camera/camera';
import type { Size } from '../src/utils/geometry';
import { fitRegion, getFrameRegion } from '../src/utils/viewTransform';
import { decodePhoto } from './decodePhoto';
import { FileButton } from './FileButton';
import { SAMPLES, useSelectedSource, type PhotoSource } from './photoSources';

function ContainedPicture({
  frame,
  viewport,
}: {
  frame: CapturedFrame;
  viewport: Size;
}): ReactNode {
  const { x, y } = fitRegion(getFrameRegion(frame.image), viewport);
  return (
    <View style={{ position: 'absolute', left: x, right: x, top: y, bottom: y }}>
      <frame.Picture />
    </View>
  );
}

function selectNextSample(): void {
  useSelectedSource.setState(
    ({ bytes }) =>
      SAMPLES[(SAMPLES.findIndex((sample) => sample.bytes === bytes) + 1) % SAMPLES.length],
  );
}

export function FakePreview({ onReady }: CameraPreviewProps): ReactNode {
  const source = useSelectedSource();
  const [viewport, handleLayout] = useLayoutSize();
  // `frame` is null when `source` is not an image.
  const [decoded, setDecoded] = useState<{ source: PhotoSource; frame: CapturedFrame | null }>();
  const frame = decoded?.source === source ? decoded.frame : undefined;

  useEffect(() => {
    let isCurrent = true;
    const captureFrame = (): Promise<CapturedFrame> =>
      useSelectedSource.getState().bytes.then(decodePhoto);
    const framePromise = captureFrame().catch(() => null);
    void framePromise.then((previewFrame) => {
      if (!isCurrent) return;
      setDecoded({ source, frame: previewFrame });
      if (!previewFrame) return;
      const { width, height } = previewFrame.image;
      onReady({ previewSize: { width, height }, hasTorch: true, captureFrame });
    });
    return () => {
      isCurrent = false;
      void framePromise.then((previewFrame) => previewFrame && destroyFrame(previewFrame));
    };
  }, [source, onReady]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {frame && viewport && <ContainedPicture frame={frame} viewport={viewport} />}
      <TileRow>
        <Tile
          tone="caution"
          testID="next-sample"
          style={styles.sample}
          isRepeatable
          onPress={selectNextSample}
        >
          <AppText variant="caption" numberOfLines={2}>{`Sample: ${source.name}`}</AppText>
          <Icon icon={SkipForward} size={20} />
        </Tile>
        {Platform.OS === 'web' && <FileButton />}
      </TileRow>
      {frame === null && (
        <Banner
          tone="danger"
          title="That file is not an image"
          detail="Choose a JPEG, PNG or WebP photo."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
