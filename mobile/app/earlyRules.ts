// The web entry's first part: what takes longest to set up for its size. See scripts/lib/buildEntryParts.mjs.
import '@/lib/zodSettings';
import '@pickleball/core/analysis/markSchema';
import '@pickleball/core/notifications/news';
import '@pickleball/core/replica/engine';
import '@pickleball/core/replica/repository';
import '@/services/preferenceStorage';
