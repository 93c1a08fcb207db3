import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // `minWidth` fits the longest label, so a narrow window has two columns.
  option: { flexGrow: 1, flexBasis: '30%', minWidth: 104 },
});
