import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { confirmDiscard } from '../../components/feedback/confirm';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { isFinal } from '../../store/jobs';
import ImportPreview from './ImportPreview';
import ImportResult from './ImportResult';
import ImportStart from './ImportStart';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { importer, jobs } = useStores();
  const { preview, result } = useStore(importer);
  const isSaving = useStore(jobs, ({ progress }) => isFinal(progress?.stage));
  useLeaveGuard(Boolean(preview?.isCorrected) && !isSaving);
  useEffect(() => importer.close, [importer]);

  async function handleChooseAnother(): Promise<void> {
    if (!preview?.isCorrected || (await confirmDiscard())) {
      await importer.chooseFile();
    }
  }

  return (
    <Screen>
      <TopBar title={t('import.title')}>
        {(preview || result) && (
          <IconButton
            icon="folder-open-outline"
            label={t('import.chooseAnother')}
            disabled={isSaving}
            onPress={handleChooseAnother}
          />
        )}
      </TopBar>
      {preview && (
        <ImportPreview key={`${preview.fileName}/${preview.sheetIndex}`} preview={preview} />
      )}
      {result && <ImportResult {...result} />}
      {!preview && !result && <ImportStart />}
    </Screen>
  );
}
