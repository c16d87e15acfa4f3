import type { ComponentType } from 'react';

/** An ad network's banner. It fills the slot that it is put in, whenever its ad arrives. */
export type AdBanner = ComponentType;
