import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the thread with a mentee or a mentor, optionally with a quote. */
export function useOpenChat(): (userId: string, quotedText?: string) => void {
  const navigation = useNavigation();
  return (userId, quotedText) => navigation.navigate('ChatWithUser', { userId, quotedText });
}
