import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/forms/Field';
import IconButton from '../../components/IconButton';
import { WEATHER_ICONS } from '../../components/icons';
import { WEATHERS, type Weather } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';

interface WeatherChoicesProps {
  value: Weather | null;
  onChange: (weather: Weather | null) => void;
}

export default function WeatherChoices({ value, onChange }: WeatherChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={useFormat().line(t('visit.weather'), value && t(`weather.${value}`))}>
      <ChipRow>
        {WEATHERS.map(weather => (
          <IconButton
            key={weather}
            role="checkbox"
            aria-checked={weather === value}
            kind={weather === value ? 'primary' : 'outline'}
            icon={WEATHER_ICONS[weather]}
            label={t(`weather.${weather}`)}
            onPress={() => onChange(weather === value ? null : weather)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
