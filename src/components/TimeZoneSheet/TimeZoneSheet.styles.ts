import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  results: { flexShrink: 1, height: 420 },
});
