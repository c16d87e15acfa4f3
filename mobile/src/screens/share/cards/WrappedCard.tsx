import type { ReactElement } from 'react';
import { PAGES } from '../../wrapped/pages/pages';
import type { CardProps } from './card';

export default function WrappedCard({
  material: { wrapped },
  options,
  index,
}: CardProps): ReactElement {
  const Page = PAGES[wrapped.pages[index]];
  return <Page wrapped={wrapped} showsNames={options.showsNames} />;
}
