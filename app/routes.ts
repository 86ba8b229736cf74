import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category } from '@app/domain/categories';

/** Carried from Find repair to Compose request, where it prefills the form. */
export interface RequestContext {
  itemId?: string;
  /** The thread whose request "Ask another shop" reuses. */
  sourceThreadId?: string;
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  VerifyCode: { email: string };
  RoleChoice: undefined;
  InviteCode: { displayName?: string } | undefined;

  Inventory: undefined;
  ItemDetail: { itemId: string };
  /** `newItemId` lets the caller find the item that the form creates. */
  ItemForm:
    { itemId?: string; newItemId?: string; category?: Category } | undefined;
  WarrantyForm: { itemId: string; warrantyId?: string };
  RepairForm: {
    itemId: string;
    repairId?: string;
    business?: { id: string; name: string };
  };
  PhotoViewer: {
    photos: { id: string; fileName?: string }[];
    initialIndex: number;
  };
  SyncStatus: undefined;

  /** `category` applies when `itemId` names a deleted item. */
  FindRepair: (RequestContext & { category?: Category }) | undefined;
  SearchOptions: undefined;
  BusinessProfile: RequestContext & { businessId: string; distanceKm?: number };
  Listing: undefined;
  ListingForm: undefined;

  ComposeRequest: RequestContext & { businessId: string };
  ItemPicker: {
    businessId: string;
    selectedItemId?: string;
    newItemCategory?: Category;
  };
  Messages: undefined;
  Thread: { threadId: string };
  ThreadSharing: { threadId: string };
  ThreadReport: { threadId: string };

  Settings: undefined;
  About: undefined;
  ProfileForm: undefined;
  EmailChange: undefined;
  Import: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export type TabParamList = {
  InventoryTab: undefined;
  FindRepairTab: undefined;
  MessagesTab: undefined;
  ListingTab: undefined;
  SettingsTab: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
