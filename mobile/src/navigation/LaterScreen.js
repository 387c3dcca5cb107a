import Later from "../components/Later";

export default function LaterScreen({ route, navigation }) {
  return <Later part={route.name} route={route} navigation={navigation} />;
}
