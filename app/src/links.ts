import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {stackNameOf, type AreaStack} from 'layouts/area';

export interface Target {
  name: string;
  params?: object;
}

export interface Links {
  /** The screen of a link such as `tasks/<id>`. */
  targetOf(link: string): Target | undefined;
  linking: LinkingOptions<ParamListBase>;
}

/** The browser build lives under /app/; a phone takes `workplace://app/…`. */
const BASE = 'app';

/** A link names a screen, not a stack: it opens above the first screen of the area that owns it. */
export function linksFor(stacks: readonly AreaStack[]): Links {
  const paths = stacks.flatMap(stack =>
    Object.entries(stack.screens).map(([name, {path}]) => [name, path] as const),
  );
  const config = {path: BASE, screens: Object.fromEntries(paths)};

  function targetAt(path: string): Target | undefined {
    const route = getStateFromPath(path, config)?.routes[0];
    return route && {name: route.name, params: route.params};
  }

  return {
    targetOf: link => targetAt(`${BASE}/${link}`),
    linking: {
      prefixes: ['workplace://'],
      getActionFromState: () => undefined,
      getStateFromPath(path) {
        const target = targetAt(path);
        const owner = target && stacks.find(stack => target.name in stack.screens);
        if (!target || !owner) {
          return undefined;
        }
        const routes = target.name === owner.root ? [target] : [{name: owner.root}, target];
        return {routes: [{name: stackNameOf(owner.root), state: {routes}}]};
      },
      getPathFromState(state) {
        const route = findFocusedRoute(state);
        // A stack that has not been drawn yet stands for its first screen.
        const name =
          stacks.find(stack => stackNameOf(stack.root) === route?.name)?.root ?? route?.name ?? '';
        const path = getPathFromState({routes: [{name, params: route?.params}]}, config);
        // Without the slash, Home lies outside the service worker's scope and cannot reload offline.
        return path === `/${BASE}` ? `${path}/` : path;
      },
    },
  };
}
