import { useNavigation } from '@react-navigation/native';

import { showToast } from '../utils/toast';

/** Closes the screen once its work is done, unless the person or the navigator already has. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  return (message) => {
    showToast(message);
    if (navigation.isFocused() && navigation.canGoBack()) {
      navigation.goBack();
    }
  };
}
