import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** Makes the back button, the iOS gesture and Android back close a step, instead of its screen. */
export function useStepBack(closeStep: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({data: {action}}) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : closeStep(),
  );
}
