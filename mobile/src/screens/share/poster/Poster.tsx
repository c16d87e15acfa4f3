import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Scheme } from '../../../theme/artwork';
import Box from './Box';
import { SchemeContext, useFrame, WIDTH } from './frame';

interface PosterProps {
  scheme: Scheme;
  /** SVG elements, drawn behind the rest. */
  art?: ReactNode;
  children: ReactNode;
}

export default function Poster({ scheme, art, children }: PosterProps): ReactElement {
  const { height } = useFrame();
  return (
    <SchemeContext value={scheme}>
      <Box flex={1} backgroundColor={scheme.ground}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${WIDTH} ${height}`}
            preserveAspectRatio="xMidYMid slice">
            {art}
          </Svg>
        </View>
        {children}
      </Box>
    </SchemeContext>
  );
}
