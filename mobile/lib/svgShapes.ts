export { Circle, Path, Text } from 'react-native-svg';
