import { mapValues } from 'es-toolkit';
import type { FieldErrors, Resolver } from 'react-hook-form';
import type { TimesFaults, TimesInput } from '../../domain/visits/times';

/** Shows the faults that a rule finds in a form's times beside their fields. */
export function timesResolver<T extends TimesInput>(check: (input: T) => TimesFaults): Resolver<T> {
  return values => {
    const errors = mapValues(check(values), message => ({ type: 'rule', message }));
    return Object.keys(errors).length === 0
      ? { values, errors: {} }
      : { values: {}, errors: errors as FieldErrors<T> };
  };
}
