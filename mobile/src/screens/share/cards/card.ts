import type { CardFormat } from '../../../domain/share/formats';
import type { Material } from '../../../domain/share/material';
import { SCHEMES, type Scheme } from '../../../theme/artwork';

export interface CardOptions {
  format: CardFormat;
  showsNames: boolean;
  showsNotes: boolean;
  /** How many times the user has asked for another colour. */
  recolorings: number;
}

export const DEFAULT_OPTIONS: CardOptions = {
  format: 'story',
  showsNames: false,
  showsNotes: false,
  recolorings: 0,
};

export interface CardProps {
  material: Material;
  options: CardOptions;
  /** Which of the template's images. */
  index: number;
}

/** A card starts in its own colours, and goes round the others from there. */
export function recolored(own: Scheme, { recolorings }: CardOptions): Scheme {
  const schemes: Scheme[] = Object.values(SCHEMES);
  return schemes[(schemes.indexOf(own) + recolorings) % schemes.length];
}
