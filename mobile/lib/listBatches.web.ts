import { InteractionManager } from 'react-native';

// Without a deadline, a list draws its next rows in an idle callback, which Chromium can hold back until the next scroll.
InteractionManager.setDeadline(8);
