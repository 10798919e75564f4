// Android and browsers keep the focused input in view by themselves.
export { ScrollView as FormScrollView } from 'react-native';
