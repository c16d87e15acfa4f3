import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/layout/Page';
import Text from '../../components/Text';
import { useIsPro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';
import ActionBar from './ActionBar';
import EarlierImports from './EarlierImports';
import ExampleTable from './ExampleTable';

export default function ImportStart(): ReactElement {
  const { t } = useTranslation();
  const { importer } = useStores();
  const isPro = useIsPro();
  return (
    <>
      <Page>
        <ExampleTable />
        <Text role="heading" variant="heading">
          {t('import.headline')}
        </Text>
        <Text color="secondary">{t('import.intro')}</Text>
        {!isPro && <Text variant="label">{t('import.freePreview')}</Text>}
        <EarlierImports />
      </Page>
      <ActionBar>
        <Button icon="folder-open" label={t('import.choose')} onPress={importer.chooseFile} />
      </ActionBar>
    </>
  );
}
