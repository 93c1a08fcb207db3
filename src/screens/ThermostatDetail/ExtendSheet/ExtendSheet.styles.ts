import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '30%' },
});
