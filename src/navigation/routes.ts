import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Library: undefined;
  Community: undefined;
  Timer: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Intro: undefined;
  Catalogue: { query?: string } | undefined;
  Detail: { combinationId: string };
  /** Without `combinationId` it creates a record, prefilled from `query`. */
  CombinationEditor:
    | { combinationId?: string; query?: string; target?: 'catalogue' }
    | undefined;
  DefaultSteps: undefined;
  Schemes: undefined;
  SchemeEditor: { schemeId?: string; previewSeconds?: number } | undefined;
  Run: undefined;
  Batches: undefined;
  BatchEditor:
    { batchId?: string; developer?: string; dilution?: string } | undefined;
  Log: undefined;
  LogEntry: { entryId: string };
  Backup: undefined;
  About: undefined;
  BlockedMembers: undefined;
  CatalogueAdmin: undefined;
  Reports: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
