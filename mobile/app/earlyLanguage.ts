// It opens the web entry's last part, so that the strings arrive while that part runs.
import { Platform } from 'react-native';
import { prefetchDeviceLanguage } from '@/lib/i18n';

if (Platform.OS === 'web') prefetchDeviceLanguage();
