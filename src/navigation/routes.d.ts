// Types `useNavigation` for the screens, which do not import from navigation.
declare namespace ReactNavigation {
  interface RootParamList {
    Tabs: undefined;
    Editor: undefined;
    About: undefined;
    Notices: undefined;
  }
}
