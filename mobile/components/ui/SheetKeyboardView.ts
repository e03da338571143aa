// KeyboardProvider stops Android from resizing a modal's window and takes over its keyboard events,
// which React Native's own KeyboardAvoidingView depends on.
export { KeyboardAvoidingView as SheetKeyboardView } from 'react-native-keyboard-controller';
