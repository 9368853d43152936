// Browsers need no gesture root, and leaving it out keeps the animation libraries off the first screen.
export { View as GestureRoot } from 'react-native';
