import { useEffect, useState, type ReactElement } from 'react';
import { fit } from '../../../domain/share/fit';
import { useFormat } from '../../../hooks/useFormat';
import { COLUMN, useFrame } from './frame';
import Print, { type PrintProps } from './Print';

interface CountProps extends Omit<PrintProps, 'text' | 'lines'> {
  value: number;
}

const COUNT_MS = 900;

/** A numeral that counts up when its page plays. */
export default function Count({ value, size, width = COLUMN, ...print }: CountProps): ReactElement {
  const format = useFormat();
  const { motion } = useFrame();
  const [progress, setProgress] = useState(motion === 'still' ? 1 : 0);

  useEffect(() => {
    if (motion !== 'playing') {
      return;
    }
    let start: number | undefined;
    let request = requestAnimationFrame(function advance(now) {
      start ??= now;
      const elapsed = Math.min(1, (now - start) / COUNT_MS);
      setProgress(reached => Math.max(reached, elapsed));
      if (elapsed < 1) {
        request = requestAnimationFrame(advance);
      }
    });
    return () => cancelAnimationFrame(request);
  }, [motion]);

  const isDone = motion === 'still' || progress === 1;
  return (
    <Print
      leading={1.08}
      {...print}
      text={format.number(isDone ? value : Math.floor(value * (1 - (1 - progress) ** 3)))}
      size={fit(format.number(value), { size, width, lines: 1 }).size}
      width={width}
    />
  );
}
