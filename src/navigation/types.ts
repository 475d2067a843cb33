export type TabRoutes = {
  Files: undefined;
  Settings: undefined;
};

// A navigator needs a type alias, not an interface.
export type StackRoutes = Readonly<ReactNavigation.RootParamList>;
