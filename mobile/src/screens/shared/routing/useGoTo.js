import { StackActions, useNavigation } from "@react-navigation/native";

export function useGoTo() {
  const navigation = useNavigation();
  const tab = (screen, params) => navigation.navigate("Tabs", { screen, params }, { pop: true });
  return {
    tab,
    screen: (name, params) => navigation.navigate(name, params),
    recipe: (id) => navigation.navigate("Recipe", { id }),
    // From one recipe to another, so that Back returns to the first.
    linkedRecipe: (id) => navigation.dispatch(StackActions.push("Recipe", { id })),
    back: () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Tabs")),
  };
}
