import { router, useNavigation, type Href } from 'expo-router';
import { useLeaveGuard } from '@/ui';

/** Guards an order form's unsaved input, and returns a function that replaces it with `href`. */
export function useOrderRedirect(hasUnsavedInput: boolean): (href: Href) => void {
  const navigation = useNavigation();
  const releaseLeaveGuard = useLeaveGuard(hasUnsavedInput);
  return (href) => {
    releaseLeaveGuard();
    // If the user left while the payment settled, `replace` would remove an unrelated screen.
    if (navigation.isFocused()) router.replace(href);
  };
}
