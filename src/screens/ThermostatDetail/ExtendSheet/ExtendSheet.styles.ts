import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Three to a row, unless a long label needs more room.
  option: { flexGrow: 1, minWidth: '30%' },
});
