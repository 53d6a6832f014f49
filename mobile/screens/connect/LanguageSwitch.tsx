import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../context/LocaleContext';
import { LANGUAGE_NAMES } from '../../i18n/settings';

/** Offers the other language in its own words, since Settings is out of reach until the owner signs in. */
export function LanguageSwitch(): ReactElement {
  const { language, setLanguage } = useLocale();
  const other = language === 'ar' ? 'en' : 'ar';
  return (
    <Button
      kind="quiet"
      icon="language-outline"
      label={LANGUAGE_NAMES[other]}
      onPress={() => setLanguage(other)}
    />
  );
}
