import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes an editor whose record is deleted. Release its discard guard when `isDeleted` is true. */
export function useCloseAfterDelete() {
  const navigation = useNavigation();
  const [isDeleted, setIsDeleted] = useState(false);

  // Runs after the render that releases the discard guard.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return { isDeleted, markDeleted: () => setIsDeleted(true) };
}
