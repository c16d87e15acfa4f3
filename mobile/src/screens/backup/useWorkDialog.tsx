import { present } from '../../components/feedback/overlays';
import { useStores } from '../../hooks/useStores';
import WorkDialog from './WorkDialog';

/** Runs a task, and covers the screen with its progress for as long as it has any. */
export function useWorkDialog(): <T>(title: string, task: () => Promise<T>) => Promise<T> {
  const { jobs } = useStores();

  return (title, task) => {
    let close: (() => void) | undefined;
    const unsubscribe = jobs.subscribe(({ progress }, before) => {
      if (!progress) {
        close?.();
      } else if (!before.progress) {
        void present(onClose => {
          close = onClose;
          return <WorkDialog title={title} />;
        });
      }
    });
    return task().finally(unsubscribe);
  };
}
