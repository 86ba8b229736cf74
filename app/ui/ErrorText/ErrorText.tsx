import { View } from 'react-native';

import { useAnnouncement } from '@app/ui/hooks/useAnnouncement';
import { StatusText } from '@app/ui/StatusText/StatusText';

export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View accessible role="alert">
      <StatusText icon="alert-circle" label={message} color="error" />
    </View>
  );
}
