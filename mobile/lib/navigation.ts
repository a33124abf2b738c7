import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';
import { linking, type RootParams } from '@/app/linking';
import type { Params } from '@/app/route';
import type { Address } from '@/app/routes';

export const navigation = createNavigationContainerRef<RootParams>();

function open(type: 'NAVIGATE' | 'REPLACE' | 'POP_TO', address: Address): void {
  // Every address has a state, since the table ends with a wildcard.
  const state = getStateFromPath(address, linking.config)!;
  const action: NavigationAction = { ...getActionFromState(state, linking.config), type };
  navigation.dispatch(action);
}

/** Opens a screen over this one, or a tab. */
export function goTo(address: Address): void {
  open('NAVIGATE', address);
}

/** Opens a screen in place of this one, without a DiscardGuard's question. */
export function replaceWith(address: Address): void {
  open('REPLACE', address);
}

/** Goes back to a screen, which takes this one's place if it is not behind it. */
export function returnTo(address: Address): void {
  open('POP_TO', address);
}

/** A screen opened from a link or reloaded has nothing behind it, and leads to `fallback`. */
export function goBack(fallback: Address = '/'): void {
  if (navigation.canGoBack()) navigation.goBack();
  else returnTo(fallback);
}

/** Changes the query in the address of the screen in front. */
export function setParams(params: Params): void {
  navigation.setParams(params);
}
