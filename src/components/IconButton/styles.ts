import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/measures';

export const styles = StyleSheet.create({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
