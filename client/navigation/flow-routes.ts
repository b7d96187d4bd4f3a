import type { ComponentType } from 'react';

import type { Permission } from '@/services/api/generated/api';

import type { RootParamList, ScreenProps, TabScreenProps } from './param-lists';
import type { TabName } from './tab-names';

export type ScreenEntry = {
  [Name in keyof RootParamList]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /**
     * By default a screen slides in from the side. A `modal` slides up. A `sheet` is a transparent
     * modal route whose component renders a `SheetScreen`.
     */
    presentation?: 'modal' | 'sheet';
    /** Without it the route is not registered for the user. */
    permission?: Permission;
  };
}[keyof RootParamList];

export type TabEntry = {
  [Name in TabName]: {
    name: Name;
    component: ComponentType<TabScreenProps<Name>>;
    permission?: Permission;
  };
}[TabName];

/** What a flow adds to the app. */
export interface FlowRoutes {
  screens: ScreenEntry[];
  tabs?: TabEntry[];
  /** Components without UI that stay mounted while the user is signed in to a business. */
  backgroundTasks?: ComponentType[];
}
