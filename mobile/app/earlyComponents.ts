// The web entry's second part. See scripts/lib/buildEntryParts.mjs.
import '@/components/ui/Button';
import '@/lib/i18n';
import '@/lib/toast';
