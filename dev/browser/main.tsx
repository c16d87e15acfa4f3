import { createRoot } from 'react-dom/client';
import { readOptions } from './options';

// The desk shows this same page in a frame, which is narrow enough to take the other branch.
const isWide = matchMedia('(min-width: 760px) and (min-height: 500px)').matches;
const options = readOptions(location.search);
const root = createRoot(document.getElementById('root')!);

if (isWide) {
  const { default: Desk } = await import('./desk/Desk');
  root.render(<Desk options={options} />);
} else {
  const { launchApp } = await import('./launchApp');
  await launchApp(root, options);
}
