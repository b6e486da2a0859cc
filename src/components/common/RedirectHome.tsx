import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Rendered by a screen whose data is gone, after a deletion or a browser's Forward button. */
export function RedirectHome(): null {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(StackActions.popTo('Home')), [navigation]);
  return null;
}
