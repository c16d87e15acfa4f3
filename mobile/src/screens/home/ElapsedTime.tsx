import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../../components/Text';
import { SECOND, type Instant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

interface ElapsedTimeProps {
  since: Instant;
}

export default function ElapsedTime({ since }: ElapsedTimeProps): ReactElement {
  const now = useNow(SECOND);
  return (
    <Text role="timer" variant="display" style={styles.digits}>
      {useFormat().stopwatch(now - Date.parse(since))}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
