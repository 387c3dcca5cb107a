import AsyncStorage from "@react-native-async-storage/async-storage";
import { withTransactions } from "./transactions";

export const storage = withTransactions(AsyncStorage);
