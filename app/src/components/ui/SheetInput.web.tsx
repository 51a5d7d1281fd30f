// The sheet's own input throws in a browser, where no keyboard needs avoiding.
export { TextInput as SheetInput } from 'react-native';
