import { useSite } from '../../platform/useSite';
import { t } from './words';

interface LegalLink {
  label: string;
  url: string;
}

/** Omits a document whose URL the operator has not set. */
export function useLegalLinks(): LegalLink[] {
  const about = useSite()?.about;
  return [
    { label: t('terms'), url: about?.termsUrl },
    { label: t('privacy'), url: about?.privacyUrl },
  ].filter((link): link is LegalLink => Boolean(link.url));
}
