import { useEffect, useState } from 'react';
import { useTranslation } from '../../i18n';
import { TextField } from '../ui';

const DEBOUNCE_MS = 300;

/** Calls `onSearch`, which must be stable, with the trimmed text once typing pauses. */
export default function SearchField({ onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <TextField
      aria-label={t('reviewer.search')}
      placeholder={t('reviewer.searchPlaceholder')}
      autoFocus
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      value={text}
      onChange={setText}
    />
  );
}
