import { StackActions, useNavigation } from '@react-navigation/native';

// Pushes, because navigating from a course to its lesson would replace the course.
export function useOpenItem() {
  const navigation = useNavigation();
  return (id, params) => navigation.dispatch(StackActions.push('Content', { id, ...params }));
}
