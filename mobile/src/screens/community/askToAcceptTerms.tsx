import { present } from '../../components/feedback/overlays';
import TermsSheet from './TermsSheet';

export async function askToAcceptTerms(): Promise<boolean> {
  return (await present<boolean>(close => <TermsSheet onAnswer={close} />)) ?? false;
}
