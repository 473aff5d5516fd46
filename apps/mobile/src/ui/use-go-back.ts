import { router, useNavigation } from 'expo-router';
import { useHomeHref } from './use-home-href';

/** Returns the function that leaves this screen: once, and to Home when there is no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const homeHref = useHomeHref();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(homeHref);
  };
}
