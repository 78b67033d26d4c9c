import {createContext, useContext, type ComponentType} from 'react';
import type {Me} from '@workplace/core/accounts';
import type {IconName} from 'components/Icon';
import type {ScreenName, ScreenProps} from 'lib/navigation';
import type {WordKey} from 'locales';
import type {QueuedKind} from 'services/queue';

/** The drawer's foot stays in view while the rest scrolls. */
export const GROUPS = ['top', 'time', 'work', 'company', 'personal', 'foot'] as const;

export const AUDIENCES = {
  everyone: () => true,
  withoutCompany: me => me.company === null,
  members: me => me.company !== null,
  /** Admins, and those whom someone reports to. */
  leads: me => me.role === 'admin' || me.isSuperior,
  admins: me => me.role === 'admin',
} satisfies Record<string, (me: Me) => boolean>;

export type ScreenTable = {
  [Name in ScreenName]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Its link, such as `tasks/:id`. Parameters are strings; those not in the path go in the query. */
    path: string;
  };
};

/** An entry of the drawer, with its stack. */
export interface AreaStack {
  /** The first screen. */
  root: ScreenName;
  screens: ScreenTable;
  label: WordKey;
  icon: IconName;
  group: (typeof GROUPS)[number];
  audience: keyof typeof AUDIENCES;
  /** A hook for the number beside the entry. */
  useCount?(): number;
  /** Leaves the entry out of the drawer while its count is zero. */
  onlyWithCount?: boolean;
}

/** One part of the app. */
export interface AppArea {
  stacks: AreaStack[];
  queued?: QueuedKind[];
  /** Mounted while someone is signed in, whatever screen is open: to plan reminders or hear events. */
  Background?: ComponentType;
}

export interface Menu {
  /** The stacks that this user may open, in the drawer's order. */
  stacks: AreaStack[];
  /** Switches to a stack's first screen, as its drawer entry does. */
  openStack(root: ScreenName): void;
  /** Opens a screen by its link, such as `tasks/<id>`, on top of the current one. */
  openLink(link: string): void;
}

export const MenuContext = createContext<Menu>({stacks: [], openStack() {}, openLink() {}});

export const useMenu = (): Menu => useContext(MenuContext);

export const stackNameOf = (root: string): string => `${root}Stack`;
