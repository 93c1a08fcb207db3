import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, minHeight: 260 },
});
