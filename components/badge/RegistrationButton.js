import { useNavigation } from '@react-navigation/native';

import Button from '../ui/Button';

export default function RegistrationButton({ label = 'Open registration', variant }) {
  const navigation = useNavigation();
  return (
    <Button label={label} variant={variant} onPress={() => navigation.navigate('Registration')} />
  );
}
