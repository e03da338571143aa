// A browser moves the page for the keyboard itself, so the portal needs no keyboard library.
export { KeyboardAvoidingView as SheetKeyboardView } from 'react-native';
