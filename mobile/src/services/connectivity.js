import NetInfo from "@react-native-community/netinfo";

// Left alone, the library tests reachability by calling a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isKnownOffline = async () => (await NetInfo.refresh()).isConnected === false;
