import { GENRES, type Genre } from '@hanken/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/forms/Field';
import { GENRE_ICONS } from '../../components/icons';

interface GenreFieldProps {
  value: Genre;
  onChange: (genre: Genre) => void;
}

export default function GenreField({ value, onChange }: GenreFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('rideForm.genre')}>
      <ChipRow>
        {GENRES.map(genre => (
          <Chip
            key={genre}
            role="radio"
            icon={GENRE_ICONS[genre]}
            label={t(`genres.${genre}`)}
            selected={value === genre}
            onPress={() => onChange(genre)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
