import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

export const navigationRef = createNavigationContainerRef();

let pendingRoute = null;

/** Opens a route from outside a screen: at once, or as soon as the navigator has mounted. */
export function navigateWhenReady(name, params) {
  pendingRoute = { name, params };
  if (navigationRef.isReady()) openPendingRoute();
}

export function openPendingRoute() {
  if (!pendingRoute) return;
  const { name, params } = pendingRoute;
  pendingRoute = null;
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute.name === name && !shallow(currentRoute.params, params)) {
    // `navigate` would reuse the screen, and carry its local state over to another job or chat.
    navigationRef.dispatch(StackActions.push(name, params));
  } else {
    navigationRef.navigate(name, params);
  }
}
