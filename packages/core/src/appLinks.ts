/** The app's id on both platforms. */
export const APP_ID = 'app.turnout';

/** Opens the app where the server's own https address cannot, such as from the server's pages. */
export const APP_SCHEME_ROOT = 'turnout:/';

export type AppLink = { kind: 'join' | 'signIn' | 'match'; value: string };

const PATHS: Record<AppLink['kind'], string> = {
  join: '/join/',
  signIn: '/sign-in?token=',
  match: '/match/',
};

/** A link that opens the app: with an invite code, a sign-in token or a match id. */
export function appLinkUrl(root: string, { kind, value }: AppLink): string {
  return root + PATHS[kind] + encodeURIComponent(value);
}

/** Null for a link that is not the given server's, or not one of ours. */
export function readAppLink(serverAddress: string, url: string): AppLink | null {
  const root = [serverAddress, APP_SCHEME_ROOT].find(each => url.startsWith(`${each}/`));
  const kind = (Object.keys(PATHS) as AppLink['kind'][]).find(each =>
    url.startsWith(root + PATHS[each]),
  );
  if (!root || !kind) return null;
  const value = /^[\w-]{1,100}(?=$|[/?&#])/.exec(url.slice(root.length + PATHS[kind].length))?.[0];
  return value ? { kind, value } : null;
}
