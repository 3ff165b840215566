import { languages, type Language } from '@cake-market/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState, useTransition, type ReactNode } from 'react';
import {
  saveLanguagePreference,
  useLanguage,
  useLanguagePreference,
  type LanguagePreference,
} from '../../platform/language';
import { toast } from '../../platform/toast';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RadioRowGroup } from '../../ui/RadioRowGroup';
import { Sheet } from '../../ui/Sheet';
import { t } from './words';

/** Never translated, so that a reader can find her language from any other. */
const nativeNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

const preferences: LanguagePreference[] = ['device', ...languages];

function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const selectedPreference = useLanguagePreference();
  const [isLoading, startTransition] = useTransition();

  async function selectPreference(preference: LanguagePreference): Promise<void> {
    await saveLanguagePreference(preference).catch(() => toast.error(t('loadFailed')));
    onClose();
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <RadioRowGroup
        label={t('title')}
        options={preferences}
        getRowProps={(preference) => ({
          label: preference === 'device' ? t('device') : nativeNames[preference],
        })}
        value={selectedPreference}
        onChange={(preference) => startTransition(() => selectPreference(preference))}
        disabled={isLoading}
      />
    </Sheet>
  );
}

export function LanguageRow(): ReactNode {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('title')}
        detail={nativeNames[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function LanguageButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Languages} label={t('title')} onPress={() => setIsOpen(true)} />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
