import type { Method } from '@domain/backend';
import type { User } from '@turnout/core/model/account';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useToast } from '@ui/shared/overlays/Toasts';

/** For a change that only the server can make. The function keeps its answer and closes the screen. */
export function useSaveAccount(method: Method, path: string, savedText: string) {
  const { api } = useSession();
  const navigation = useNavigator();
  const toast = useToast();
  const [, setUser] = usePreference('user');

  return async function save(body: object) {
    setUser(await api.call<User>(method, path, body));
    toast(savedText);
    if (navigation.isFocused()) navigation.goBack();
  };
}
