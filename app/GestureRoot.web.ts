// Browsers need no root for gestures, which lets the library load with the viewers that use it.
export { View as GestureRoot } from 'react-native';
