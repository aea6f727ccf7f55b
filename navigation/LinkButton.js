import { useNavigation } from '@react-navigation/native';

import IconButton from '../components/ui/IconButton';

/** A header button that opens `screen`. */
export default function LinkButton({ screen, ...props }) {
  const navigation = useNavigation();
  return <IconButton onPress={() => navigation.navigate(screen)} {...props} />;
}
