import { StyleSheet } from 'react-native';

export const BAR_HEIGHT = 8;

export const styles = StyleSheet.create({
  roundedEnd: {
    position: 'absolute',
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    marginLeft: -BAR_HEIGHT / 2,
    borderRadius: BAR_HEIGHT / 2,
  },
});
