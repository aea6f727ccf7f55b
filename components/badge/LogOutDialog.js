import ConfirmDialog from '../ui/ConfirmDialog';
import { useLogOut } from './useLogOut';

export default function LogOutDialog({ isVisible, onClose }) {
  const logOut = useLogOut();

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Log out?"
      message="Your badge will be removed from this phone, and you will need the internet to get it again. Your stars and notes stay."
      confirmLabel="Log out"
      onConfirm={() => {
        onClose();
        logOut();
      }}
      onCancel={onClose}
    />
  );
}
