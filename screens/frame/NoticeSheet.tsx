import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

/** Replaces a sheet that cannot be opened, and says why. */
export function NoticeSheet({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <Sheet title={title} onClose={navigation.goBack}>
      <Notice message={message} />
    </Sheet>
  );
}
