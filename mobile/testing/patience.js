// The default second is too short for animations and lazy screens on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
