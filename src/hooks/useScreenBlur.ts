import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls onBlur when another screen covers this one. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onBlur), [navigation, onBlur]);
}
