import { useNavigation } from '@react-navigation/native';

import { useAdultGateStore } from '../stores';

/** Returns a function that opens an adult screen once the adult gate is passed. */
export default function useAdultNavigation() {
  const navigation = useNavigation();
  const requestAdultAccess = useAdultGateStore((state) => state.requestAdultAccess);

  return async function openAdultScreen(routeName, params) {
    if (await requestAdultAccess()) {
      navigation.navigate(routeName, params);
    }
  };
}
