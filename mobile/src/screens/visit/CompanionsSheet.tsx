import { zodResolver } from '@hookform/resolvers/zod';
import { union, without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Sheet from '../../components/feedback/Sheet';
import Field from '../../components/forms/Field';
import FormInput from '../../components/forms/FormInput';
import IconButton from '../../components/IconButton';
import { companionsInputSchema } from '../../domain/visits/inputs';
import { earlierCompanions } from '../../domain/visits/suggestions';
import type { Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { useKeptDraft } from './useKeptDraft';

interface CompanionsSheetProps {
  visit: Visit;
  onClose: () => void;
}

export default function CompanionsSheet({ visit, onClose }: CompanionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { log, visits } = useStores();
  const { control, formState, getValues, handleSubmit, reset, setValue, watch } = useForm({
    resolver: zodResolver(companionsInputSchema),
    defaultValues: { companions: visit.companions, typed: '' },
  });
  useKeptDraft(onClose, { getValues, reset });
  const { companions, typed } = watch();
  const earlier = earlierCompanions(useStore(log, log.history), companions, typed);

  function setCompanions(names: string[], stillTyped = ''): void {
    setValue('companions', names, { shouldDirty: true });
    setValue('typed', stillTyped, { shouldDirty: true });
  }

  const handleAdd = handleSubmit(details => setCompanions(details.companions));
  const handleSave = handleSubmit(details => visits.setDetails(visit.id, details).then(onClose));

  return (
    <Sheet
      title={t('visit.companions')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      {companions.length > 0 && (
        <ChipRow>
          {companions.map(name => (
            <Chip
              key={name}
              selected
              label={name}
              trailingIcon="close"
              onPress={() => setCompanions(without(companions, name), typed)}
            />
          ))}
        </ChipRow>
      )}
      <Field label={t('visit.companionName')} error={formState.errors.typed?.message}>
        <View style={styles.entry}>
          <FormInput
            control={control}
            name="typed"
            label={t('visit.companionName')}
            submitBehavior="submit"
            onSubmitEditing={() => handleAdd()}
            style={styles.input}
          />
          <IconButton
            icon="plus"
            kind="soft"
            label={t('common.add')}
            onPress={() => void handleAdd()}
          />
        </View>
      </Field>
      {earlier.length > 0 && (
        <Field label={t('visit.earlierCompanions')}>
          <ChipRow>
            {earlier.map(name => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                onPress={() => setCompanions(union(companions, [name]))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { flex: 1 },
});
