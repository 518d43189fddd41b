import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  circle: {
    borderRadius: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
