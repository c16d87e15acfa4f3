import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { z } from 'zod';
import { describeError } from '../../components/feedback/reportError';

const SHAKE = [10, -10, 10, 0];

export interface StepForm {
  control: Control<{ text: string }>;
  isBusy: boolean;
  /** Why the last request failed, in the user's words. */
  problem: string | null;
  /** How far the field is shaken aside. */
  offset: SharedValue<number>;
  /** Makes a request, unless one is under way. */
  attempt(request: () => Promise<void>): Promise<void>;
  submit(request: (text: string) => Promise<void>): Promise<void>;
  clear(): void;
}

/** A form of one field, which the server has the last word on. */
export function useStepForm(rule: z.ZodType<string, string>): StepForm {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ text: rule })),
    defaultValues: { text: '' },
  });
  const isWorking = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const offset = useSharedValue(0);

  function refuse(message: string | null): void {
    setProblem(message);
    offset.set(withSequence(...SHAKE.map(to => withTiming(to, { duration: 50 }))));
  }

  async function attempt(request: () => Promise<void>): Promise<void> {
    if (isWorking.current) {
      return;
    }
    isWorking.current = true;
    setBusy(true);
    setProblem(null);
    await request().catch(error => {
      refuse(describeError(error));
      AccessibilityInfo.announceForAccessibility(describeError(error));
    });
    isWorking.current = false;
    setBusy(false);
  }

  return {
    control,
    isBusy,
    problem,
    offset,
    attempt,
    clear() {
      reset();
      setProblem(null);
    },
    submit: request =>
      handleSubmit(
        ({ text }) => attempt(() => request(text)),
        () => refuse(null),
      )(),
  };
}
