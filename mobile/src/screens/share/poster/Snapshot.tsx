import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Photo } from '../../../domain/visits/visit';
import { useStores } from '../../../hooks/useStores';
import { PAPER } from '../../../theme/artwork';
import Dusk from '../art/Dusk';
import Box from './Box';
import { useFrame } from './frame';

interface SnapshotProps {
  /** With none, or when its file is gone, a drawing takes its place. */
  photo: Photo | undefined;
  width: number;
  height: number;
  borderRadius?: number;
}

/** The short edge of a thumbnail, in pixels. */
const THUMBNAIL_COVERS = 360;

/** One of the user's photos. The poster is not captured until it has loaded. */
export default function Snapshot({ photo, ...box }: SnapshotProps): ReactElement {
  const { photoFiles } = useStores();
  const { unit, hold } = useFrame();
  const [outcome, setOutcome] = useState<{ uri?: string; failed: boolean }>();
  const isSmall = Math.max(box.width, box.height) * unit * PixelRatio.get() <= THUMBNAIL_COVERS;
  const uri = photo && (isSmall ? photoFiles.thumbnailUriOf(photo) : photoFiles.uriOf(photo));
  const isLoading = uri !== undefined && outcome?.uri !== uri;
  useLayoutEffect(() => (isLoading ? hold?.() : undefined), [isLoading, hold]);

  // react-native-web loads the image again whenever these change.
  const listeners = useMemo(
    () => ({
      onLoad: () => setOutcome({ uri, failed: false }),
      onError: () => setOutcome({ uri, failed: true }),
    }),
    [uri],
  );

  return (
    <Box {...box} overflow="hidden" backgroundColor={PAPER.rule}>
      {uri && (isLoading || !outcome?.failed) ? (
        <Image
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          // Android would otherwise be captured halfway through fading it in.
          fadeDuration={0}
          {...listeners}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 360 360" preserveAspectRatio="xMidYMax slice">
          <Dusk />
        </Svg>
      )}
    </Box>
  );
}
