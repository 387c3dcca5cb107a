import { StackActions, useNavigation } from "@react-navigation/native";

export function useGoTo() {
  const navigation = useNavigation();
  const tab = (screen, params) => navigation.navigate("Tabs", { screen, params }, { pop: true });
  return {
    tab,
    screen: (name, params) => navigation.navigate(name, params),
    recipe: (id) => navigation.navigate("Recipe", { id }),
    back: () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Tabs")),
  };
}
